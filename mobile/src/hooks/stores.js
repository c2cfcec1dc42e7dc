// A hook for each service's state. A component renders only when its selector's result changes.
import { useContext } from 'react';
import { useStore } from 'zustand';
import { KitStoreContext } from '../contexts/KitStoreContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { getInstrumentName } from '../utils/parameterText.js';

export const useLink = (selector) => useStore(useServices().link.store, selector);
export const useConnection = (selector) => useStore(useServices().connection.store, selector);
export const useDiscovery = (selector) => useStore(useServices().discovery.store, selector);
export const useCatalog = (selector) => useStore(useServices().catalog.store, selector);
export const useUserData = (selector) => useStore(useServices().userData.store, selector);
export const useEditHistory = (selector) => useStore(useServices().editor.history.store, selector);

export function useKit(selector) {
  const { buffer } = useServices();
  return useStore(useContext(KitStoreContext) ?? buffer.store, selector);
}

export const useParameterValue = (parameterId) => useKit((kit) => kit.values[parameterId]);

export function usePreference(name) {
  return useStore(useServices().preferences.store, (preferences) => preferences[name]);
}

export function useSelectedPadId() {
  return useStore(useServices().padSelection.store, ({ padId }) => padId);
}

/** The pad's instrument, or undefined while instruments load or if the module does not list it. */
export function usePadInstrument(padId) {
  const instrumentId = useParameterValue(`${padId}.instrumentId`);
  return useCatalog(({ instrumentsById }) => instrumentsById.get(instrumentId));
}

export function usePadInstrumentName(padId) {
  const instrumentId = useParameterValue(`${padId}.instrumentId`);
  return useCatalog(({ instrumentsById }) => getInstrumentName(instrumentsById, instrumentId));
}
