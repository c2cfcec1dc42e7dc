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

  /** `services` is `{ userData, preferences, notices, link, slots, songClick, trackPlayer }`. */
  constructor(services) {
    this.#services = services;
    services.link.store.subscribe(({ mode }) => {
      if (mode !== 'ready' && this.store.getState().loadStatus === 'loaded') {
        this.store.setState({ loadStatus: 'interrupted' });
      }
    });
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

  /** Sends the song's kit, and the click as the screen shows it, and leaves the track playing. */
  reloadSong() {
    return this.#loadOnModule(this.#services.songClick.isOn);
  }

  toggleClick() {
    return this.#setClick(!this.#services.songClick.isOn).catch(this.#showClickError);
  }

  end() {
    this.#services.trackPlayer.stop();
    this.#setClick(false).catch(this.#showClickError);
  }

  get #song() {
    const { songs, songIndex } = this.store.getState();
    return songs[songIndex];
  }

  #beginSong() {
    const { trackPlayer, preferences } = this.#services;
    trackPlayer.stop();
    this.#loadOnModule(this.#song.clickOn);
    const setlistId = this.store.getState().setlist.id;
    preferences.setPreference('stagePosition', { setlistId, songId: this.#song.id });
  }

  async #loadOnModule(isClickOn) {
    const { kitSlot } = this.#song;
    const loadNumber = ++this.#loadCount;
    const setStatus = (loadStatus) => {
      if (loadNumber === this.#loadCount) this.store.setState({ loadStatus });
    };
    setStatus('loading');
    try {
      await Promise.all([
        this.#setClick(isClickOn),
        kitSlot === null ? null : this.#services.slots.selectKit(kitSlot),
      ]);
      setStatus('loaded');
    } catch (error) {
      setStatus('notLoaded');
      ignoreLinkError(error);
    }
  }

  #setClick(isOn) {
    const { songClick } = this.#services;
    return isOn ? songClick.start(this.#song) : songClick.stop(this.#song);
  }

  /** Offline there is no notice, because the screen already has a banner. */
  #showClickError = (error) => {
    const { link, notices } = this.#services;
    if (link.isReady) notices.showError(error);
  };
}
