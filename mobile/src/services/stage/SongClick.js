import { createStore } from 'zustand/vanilla';
import { getBeatsPerBar } from '../../utils/setlists.js';

/**
 * A song's click. The module sounds it, and the visual beat follows the module's beats or, without
 * them, the phone's clock. `start` and `stop` reject if the module cannot be told.
 */
export class SongClick {
  /** `beatIndex` counts from the start of the click, and is null while it is off. */
  store = createStore(() => ({ beatIndex: null }));

  #moduleClick;
  #clock;
  #tempoBpm = null;
  #beatTimer = null;

  constructor({ moduleClick, device }) {
    this.#moduleClick = moduleClick;
    this.#clock = device.clock;
  }

  get isOn() {
    return this.store.getState().beatIndex !== null;
  }

  start({ tempoBpm, timeSig, clickVolume }) {
    this.#tempoBpm = tempoBpm;
    this.#showBeat(0, this.#clock.now());
    return this.#moduleClick.start(
      { tempoBpm, beatsPerBar: getBeatsPerBar(timeSig), volume: clickVolume },
      ({ beatIndex }) => this.#showBeat(beatIndex, this.#clock.now()),
    );
  }

  /** Leaves the module at the song's tempo. */
  stop({ tempoBpm }) {
    this.#clock.clearTimeout(this.#beatTimer);
    this.store.setState({ beatIndex: null });
    return this.#moduleClick.stop(tempoBpm);
  }

  #showBeat(beatIndex, atMs) {
    const intervalMs = 60_000 / this.#tempoBpm;
    // Timers stand still in the background, so the beats that passed meanwhile are skipped.
    const beatCount = 1 + Math.max(0, Math.floor((this.#clock.now() - atMs) / intervalMs));
    const nextAtMs = atMs + beatCount * intervalMs;
    this.#clock.clearTimeout(this.#beatTimer);
    this.#beatTimer = this.#clock.setTimeout(
      () => this.#showBeat(beatIndex + beatCount, nextAtMs),
      nextAtMs - this.#clock.now(),
    );
    this.store.setState({ beatIndex });
  }
}
