import { createStore } from 'zustand/vanilla';
import { listSongs } from '../../utils/setlists.js';
import { ignoreLinkError } from '../link/linkErrors.js';

/** Steps through a setlist. The song changes at once, and never waits for the module. */
export class PerformSession {
  store = createStore(() => ({
    setlist: null,
    songs: [],
    songIndex: 0,
    /**
     * How the song's kit and click fared on the module: `loading`, `loaded`, `notLoaded`, or
     * `interrupted` if the link dropped after they were loaded.
     */
    loadStatus: 'notLoaded',
  }));

  #services;
  #loadCount = 0;

  /** `services` are the core services, with `songClick` and `trackPlayer`. */
  constructor(services) {
    this.#services = services;
    services.link.store.subscribe(({ mode }) => {
      if (mode !== 'ready' && this.store.getState().loadStatus === 'loaded') {
        this.store.setState({ loadStatus: 'interrupted' });
      }
    });
    services.link.subscribe('state', () => this.#verifyActiveKit());
  }

  start(setlist, songIndex) {
    const songs = listSongs(setlist, this.#services.userData.store.getState().songs.byId);
    this.store.setState({ setlist, songs, songIndex });
    this.#beginSong();
  }

  /** `offset` is 1 for the next song and -1 for the previous one. It does not wrap. */
  moveBy(offset) {
    const { songs, songIndex } = this.store.getState();
    if (!songs[songIndex + offset]) return;
    this.store.setState({ songIndex: songIndex + offset });
    this.#beginSong();
  }

  /** Sends the song's kit and the click as shown. A click or track that is playing goes on. */
  reloadSong() {
    const { moduleClick, songClick } = this.#services;
    return this.#loadOnModule(moduleClick.isSounding ? null : this.#setClick(songClick.isOn));
  }

  toggleClick() {
    const { moduleClick, songClick } = this.#services;
    return this.#setClick(!songClick.isOn).catch(moduleClick.showFailure);
  }

  end() {
    const { moduleClick, trackPlayer } = this.#services;
    trackPlayer.stop();
    this.#setClick(false).catch(moduleClick.showFailure);
  }

  get #song() {
    const { songs, songIndex } = this.store.getState();
    return songs[songIndex];
  }

  #beginSong() {
    const { trackPlayer, preferences } = this.#services;
    trackPlayer.stop();
    this.#loadOnModule(this.#setClick(this.#song.clickOn));
    const setlistId = this.store.getState().setlist.id;
    preferences.setPreference('stagePosition', { setlistId, songId: this.#song.id });
  }

  /** The kit can change on the module's panel, or by a load that seemed to fail. */
  #verifyActiveKit() {
    if (this.store.getState().loadStatus !== 'loaded') return;
    const { kitSlot } = this.#song;
    const { slot } = this.#services.buffer.store.getState();
    if (kitSlot !== null && kitSlot !== slot) this.store.setState({ loadStatus: 'notLoaded' });
  }

  /** `clickCommand` is the promise of the click's start or stop, if one was sent. */
  async #loadOnModule(clickCommand) {
    const { kitSlot } = this.#song;
    const loadNumber = ++this.#loadCount;
    const setStatus = (loadStatus) => {
      if (loadNumber === this.#loadCount) this.store.setState({ loadStatus });
    };
    setStatus('loading');
    try {
      await Promise.all([
        clickCommand,
        kitSlot === null ? null : this.#services.slots.selectKit(kitSlot),
      ]);
      setStatus('loaded');
      this.#verifyActiveKit();
    } catch (error) {
      setStatus('notLoaded');
      ignoreLinkError(error);
    }
  }

  #setClick(isOn) {
    const { songClick } = this.#services;
    return isOn ? songClick.start(this.#song) : songClick.stop(this.#song);
  }
}
