import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';

// prettier-ignore
export const STAGE_ROUTES = [
  { name: 'Chart', getComponent: () => require('../screens/ChartScreen.js').ChartScreen },
  { name: 'Setlist', getComponent: () => require('../screens/SetlistScreen.js').SetlistScreen },
  { name: 'SongEditor', getComponent: () => require('../screens/SongEditorScreen.js').SongEditorScreen },
  { name: 'Perform', getComponent: () => require('../screens/PerformScreen.js').PerformScreen },
];

// prettier-ignore
export const STAGE_TABS = [
  { name: 'OnStage', label: 'On Stage', icon: ListMusic, getComponent: () => require('../screens/OnStageScreen.js').OnStageScreen },
  { name: 'Library', label: 'Library', icon: Library, getComponent: () => require('../screens/LibraryScreen.js').LibraryScreen },
];
