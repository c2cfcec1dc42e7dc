// Screens load on first use, through `getComponent`, which keeps them out of the app's start.
import Drum from 'lucide-react-native/icons/drum';
import House from 'lucide-react-native/icons/house';
import { ACCOUNT_ROUTES } from './accountRoutes.js';
import { FIRMWARE_ROUTES } from './firmwareRoutes.js';
import { STAGE_ROUTES, STAGE_TABS } from './stageRoutes.js';
import { TRAINING_ROUTES } from './trainingRoutes.js';

// prettier-ignore
export const TAB_ROUTES = [
  { name: 'Home', label: 'Home', icon: House, getComponent: () => require('../screens/HomeScreen.js').HomeScreen },
  { name: 'Kits', label: 'Kits', icon: Drum, getComponent: () => require('../screens/KitListScreen.js').KitListScreen },
  ...STAGE_TABS,
];

/** These sit above the tabs, where leaving can be intercepted. */
// prettier-ignore
export const STACK_ROUTES = [
  { name: 'Connect', getComponent: () => require('../screens/ConnectScreen.js').ConnectScreen },
  { name: 'KitEditor', getComponent: () => require('../screens/KitEditorScreen.js').KitEditorScreen },
  { name: 'Pad', getComponent: () => require('../screens/PadScreen.js').PadScreen },
  { name: 'InstrumentPicker', getComponent: () => require('../screens/InstrumentPickerScreen.js').InstrumentPickerScreen },
  { name: 'Mixer', getComponent: () => require('../screens/MixerScreen.js').MixerScreen },
  { name: 'Effects', getComponent: () => require('../screens/EffectsScreen.js').EffectsScreen },
  { name: 'Routing', getComponent: () => require('../screens/RoutingScreen.js').RoutingScreen },
  ...STAGE_ROUTES,
  ...TRAINING_ROUTES,
  ...FIRMWARE_ROUTES,
  ...ACCOUNT_ROUTES,
];
