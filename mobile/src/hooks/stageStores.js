// Hooks for the state of the Library and On Stage, in the manner of stores.js.
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext.js';
import { listSongs } from '../utils/setlists.js';
import { sortByText } from '../utils/titles.js';
import { useUserData } from './stores.js';

export const useImporter = (selector) => useStore(useServices().importer.store, selector);
export const useLibrary = (selector) => useStore(useServices().library.store, selector);
export const usePerform = (selector) => useStore(useServices().performSession.store, selector);
export const useSongClick = (selector) => useStore(useServices().songClick.store, selector);
export const useTrackPlayer = (selector) => useStore(useServices().trackPlayer.store, selector);

export const useMediaItem = (mediaId) => useUserData(({ media }) => media.byId[mediaId]);

/** The library's items of one `kind`, by title. */
export function useMediaItems(kind) {
  const itemsById = useUserData(({ media }) => media.byId);
  const items = Object.values(itemsById).filter((item) => item.kind === kind);
  return sortByText(items, 'title');
}

export function useSetlistSongs(setlist) {
  const songsById = useUserData(({ songs }) => songs.byId);
  return listSongs(setlist, songsById);
}

/** What a control needs to show and edit one field of a SongDraft. */
export function useSongField(draft, field) {
  const value = useStore(draft.store, ({ song }) => song[field]);
  const error = useStore(draft.store, ({ errors }) => errors[field]);
  const setValue = (nextValue) => draft.setField(field, nextValue);
  return { value, error, setValue };
}
