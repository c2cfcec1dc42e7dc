import { MAX_SETLIST_NAME_LENGTH, MAX_SONGS_PER_SETLIST } from '../../constants/stageLimits.js';
import { AppError } from '../../utils/AppError.js';
import { moveId } from '../../utils/setlists.js';
import { truncateTitle } from '../../utils/titles.js';

/** What has to be in memory before a setlist is opened. */
export const STAGE_COLLECTIONS = ['setlists', 'songs', 'media'];

const COPY_SUFFIX = ' copy';

/** Edits setlists and songs. Setlists share songs, and a song is deleted when its last one drops it. */
export class SetlistService {
  #device;
  #userData;

  constructor({ device, userData }) {
    this.#device = device;
    this.#userData = userData;
  }

  /** Resolves to the new setlist's id. */
  async createSetlist(name) {
    const setlist = { id: this.#device.createId(), name, songIds: [] };
    await this.#userData.runTransaction(STAGE_COLLECTIONS, ({ save }) => save('setlists', setlist));
    return setlist.id;
  }

  renameSetlist(setlistId, name) {
    return this.#editSetlist(setlistId, ({ setlist, save }) => {
      save('setlists', { ...setlist, name });
    });
  }

  duplicateSetlist(setlistId) {
    return this.#editSetlist(setlistId, ({ setlist, save }) => {
      const baseName = truncateTitle(setlist.name, MAX_SETLIST_NAME_LENGTH - COPY_SUFFIX.length);
      save('setlists', { ...setlist, id: this.#device.createId(), name: baseName + COPY_SUFFIX });
    });
  }

  deleteSetlist(setlistId) {
    return this.#editSetlist(setlistId, ({ setlist, remove }) => {
      for (const songId of this.listUnsharedSongIds(setlist)) remove('songs', songId);
      remove('setlists', setlistId);
    });
  }

  /** Stores `song`, and appends it to the setlist if it is not there yet. */
  saveSong(setlistId, song) {
    return this.#editSetlist(setlistId, ({ setlist, save }) => {
      if (!setlist.songIds.includes(song.id)) save('setlists', appendSong(setlist, song.id));
      save('songs', song);
    });
  }

  addExistingSong(setlistId, songId) {
    return this.#editSetlist(setlistId, ({ setlist, save }) => {
      save('setlists', appendSong(setlist, songId));
    });
  }

  removeSong(setlistId, songId) {
    return this.#editSetlist(setlistId, ({ setlist, save, remove }) => {
      if (this.listUnsharedSongIds(setlist).includes(songId)) remove('songs', songId);
      save('setlists', { ...setlist, songIds: setlist.songIds.filter((id) => id !== songId) });
    });
  }

  moveSong(setlistId, songId, targetSongId) {
    return this.#editSetlist(setlistId, ({ setlist, save }) => {
      save('setlists', { ...setlist, songIds: moveId(setlist.songIds, songId, targetSongId) });
    });
  }

  /** The songs of `setlist` that no other setlist holds. */
  listUnsharedSongIds(setlist) {
    const otherSetlists = this.#userData
      .listRecords('setlists')
      .filter(({ id }) => id !== setlist.id);
    const sharedIds = new Set(otherSetlists.flatMap(({ songIds }) => songIds));
    return setlist.songIds.filter((id) => !sharedIds.has(id));
  }

  #editSetlist(setlistId, edit) {
    return this.#userData.runTransaction(STAGE_COLLECTIONS, (transaction) =>
      edit({ ...transaction, setlist: this.#userData.getRecord('setlists', setlistId) }),
    );
  }
}

export function assertNotFull({ songIds }) {
  if (songIds.length < MAX_SONGS_PER_SETLIST) return;
  throw new AppError(`The setlist already has ${songIds.length} songs`, {
    code: 'setlistFull',
    userMessage: `A setlist holds at most ${MAX_SONGS_PER_SETLIST} songs. Remove one, or start another setlist.`,
  });
}

function appendSong(setlist, songId) {
  assertNotFull(setlist);
  return { ...setlist, songIds: [...setlist.songIds, songId] };
}
