// Hooks for the state of the Library and On Stage, in the manner of stores.js.
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';
import { sortByText } from '../utils/titles.js';
import { useUserData } from './stores.js';

export const useImporter = (selector) => useStore(useServices().importer.store, selector);
export const useLibrary = (selector) => useStore(useServices().library.store, selector);

export const useMediaItem = (mediaId) => useUserData(({ media }) => media.byId[mediaId]);

/** The library's items of one `kind`, by title. */
export function useMediaItems(kind) {
  const itemsById = useUserData(({ media }) => media.byId);
  const items = Object.values(itemsById).filter((item) => item.kind === kind);
  return sortByText(items, 'title');
}
