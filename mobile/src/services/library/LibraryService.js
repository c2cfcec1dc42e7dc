import { createStore } from 'zustand/vanilla';

/** Operations on imported charts and tracks. The items themselves are in `userData`. */
export class LibraryService {
  /** Passwords of locked charts, by media id. They last until the app closes and are never stored. */
  store = createStore(() => ({ passwordsById: {} }));

  #files;
  #userData;

  constructor({ device, userData }) {
    this.#files = device.files;
    this.#userData = userData;
  }

  /** Resolves to an address for the PDF view or the player, or to null if the file is missing. */
  async findFileUri(mediaId) {
    const item = this.#userData.getRecord('media', mediaId);
    if (!item || (await this.#files.getSize(item.localUri)) === null) return null;
    return this.#files.getUri(item.localUri);
  }

  setPassword(mediaId, password) {
    const { passwordsById } = this.store.getState();
    this.store.setState({ passwordsById: { ...passwordsById, [mediaId]: password } });
  }

  renameItem(mediaId, title) {
    return this.#userData.runTransaction(['media'], ({ save }) => {
      save('media', { ...this.#userData.getRecord('media', mediaId), title });
    });
  }

  /** Leaves `updatedAt` alone, so that reading never outranks an edit in a restore. */
  setLastPage(mediaId, lastPage) {
    return this.#userData.runTransaction(['media'], ({ put }) => {
      put('media', { ...this.#userData.getRecord('media', mediaId), lastPage });
    });
  }

  async countSongsUsing(mediaId) {
    await this.#userData.loadCollections(['songs']);
    return this.#listSongsUsing(mediaId).length;
  }

  /** The file goes last, so a failed write leaves the item whole. */
  async deleteItem({ id, localUri }) {
    await this.#userData.runTransaction(['media', 'songs'], ({ save, remove }) => {
      for (const song of this.#listSongsUsing(id)) {
        save('songs', {
          ...song,
          chartIds: song.chartIds.filter((chartId) => chartId !== id),
          trackId: song.trackId === id ? null : song.trackId,
        });
      }
      remove('media', id);
    });
    await this.#files.removeFile(localUri);
  }

  #listSongsUsing(mediaId) {
    return this.#userData
      .listRecords('songs')
      .filter(({ chartIds, trackId }) => trackId === mediaId || chartIds.includes(mediaId));
  }
}
