import Library from 'lucide-react-native/icons/library';

// prettier-ignore
export const STAGE_ROUTES = [
  { name: 'Chart', getComponent: () => require('../screens/ChartScreen.js').ChartScreen },
];

// prettier-ignore
export const STAGE_TABS = [
  { name: 'Library', label: 'Library', icon: Library, getComponent: () => require('../screens/LibraryScreen.js').LibraryScreen },
];
