// Screens load on first use, through `getComponent`, which keeps them out of the app's start.
import Drum from 'lucide-react-native/icons/drum';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';

// prettier-ignore
export const TAB_ROUTES = [
  { name: 'Home', label: 'Home', icon: House, getComponent: () => require('../screens/HomeScreen.js').HomeScreen },
  { name: 'Kits', label: 'Kits', icon: Drum, getComponent: () => require('../screens/KitListScreen.js').KitListScreen },
  { name: 'OnStage', label: 'On Stage', icon: ListMusic, getComponent: () => require('../screens/OnStageScreen.js').OnStageScreen },
  { name: 'Library', label: 'Library', icon: Library, getComponent: () => require('../screens/LibraryScreen.js').LibraryScreen },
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
  { name: 'Chart', getComponent: () => require('../screens/ChartScreen.js').ChartScreen },
  { name: 'Setlist', getComponent: () => require('../screens/SetlistScreen.js').SetlistScreen },
  { name: 'SongEditor', getComponent: () => require('../screens/SongEditorScreen.js').SongEditorScreen },
  { name: 'Perform', getComponent: () => require('../screens/PerformScreen.js').PerformScreen },
  { name: 'Training', getComponent: () => require('../screens/TrainingScreen.js').TrainingScreen },
  { name: 'ExerciseSetup', getComponent: () => require('../screens/ExerciseSetupScreen.js').ExerciseSetupScreen },
  { name: 'Exercise', getComponent: () => require('../screens/ExerciseScreen.js').ExerciseScreen },
  { name: 'PastSession', getComponent: () => require('../screens/PastSessionScreen.js').PastSessionScreen },
  { name: 'Firmware', getComponent: () => require('../screens/FirmwareScreen.js').FirmwareScreen },
  { name: 'Settings', getComponent: () => require('../screens/SettingsScreen.js').SettingsScreen },
  { name: 'SignIn', getComponent: () => require('../screens/SignInScreen.js').SignInScreen },
];
