import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useBackgroundSteps } from '../../hooks/useBackgroundSteps.js';
import { COLLECTION_NAMES } from '../../services/storage/UserData.js';

const ROUTE_NAMES = ['KitEditor', 'Kits', 'OnStage', 'Library'];

/** While Home is idle, renders the likeliest next screens off screen and reads the user's data. */
export function usePreloadFromHome() {
  const navigation = useNavigation();
  const { userData, notices } = useServices();
  const getSteps = () => [
    ...ROUTE_NAMES.map((name) => () => navigation.preload(name)),
    () => userData.loadCollections(COLLECTION_NAMES).catch(notices.showError),
  ];
  useBackgroundSteps(getSteps, useIsFocused());
}
