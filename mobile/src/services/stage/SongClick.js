import { createStore } from 'zustand/vanilla';
import { getBeatsPerBar } from '../../utils/setlists.js';
import { ignoreLinkError } from '../link/linkErrors.js';

/**
 * A song's click. The module sounds it, and the visual beat follows the module's beats or, without
 * them, the phone's clock. `start` and `stop` reject if the module cannot be told.
 */
export class SongClick {
  /** `beatIndex` counts from the start of the click, and is null while it is off. */
  store = createStore(() => ({ beatIndex: null }));

  #link;
  #clock;
  #tempoBpm = null;
  #beatTimer = null;
  /** The last command: `{ runId }`, where `runId` is null until a start is acknowledged. */
  #request = null;
  #mayBeSounding = false;

  constructor({ link, device }) {
    this.#link = link;
    this.#clock = device.clock;
    link.subscribe('beat', ({ runId, beatIndex }) => {
      if (runId === this.#request?.runId) this.#showBeat(beatIndex, this.#clock.now());
    });
    link.store.subscribe(({ mode }, previous) => {
      if (mode === 'ready' && previous.mode !== 'ready') this.#stopStaleClick();
    });
  }

  get isOn() {
    return this.store.getState().beatIndex !== null;
  }

  async start({ tempoBpm, timeSig, clickVolume }) {
    const request = this.#beginRequest(tempoBpm);
    this.#showBeat(0, this.#clock.now());
    if (this.#link.isReady) this.#mayBeSounding = true;
    const settings = { tempoBpm, beatsPerBar: getBeatsPerBar(timeSig), volume: clickVolume };
    request.runId = await this.#link.startClick(settings);
  }

  /** Leaves the module at the song's tempo. */
  async stop({ tempoBpm }) {
    this.#beginRequest(tempoBpm);
    this.#clock.clearTimeout(this.#beatTimer);
    this.store.setState({ beatIndex: null });
    await this.#stopModuleClick();
  }

  #beginRequest(tempoBpm) {
    this.#tempoBpm = tempoBpm;
    this.#request = { runId: null };
    return this.#request;
  }

  async #stopModuleClick() {
    const request = this.#request;
    await this.#link.stopClick(this.#tempoBpm);
    if (request === this.#request) this.#mayBeSounding = false;
  }

  /** The module keeps clicking through a drop, so it can still be playing an earlier song's click. */
  #stopStaleClick() {
    const isStale = this.#mayBeSounding && this.#request.runId === null;
    if (isStale) this.#stopModuleClick().catch(ignoreLinkError);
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
