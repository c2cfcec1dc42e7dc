import { ignoreLinkError } from './link/linkErrors.js';

/**
 * The module's one click, shared by Perform and Training. The last request wins, and rejects if the
 * module does not confirm it. The module may then still be clicking, as it does through a drop, so
 * the next beat report decides whether that click is kept or stopped.
 */
export class ModuleClick {
  #link;
  #notices;
  #request = createRequest({ tempoBpm: null });
  #lastRunId = null;

  constructor({ link, notices }) {
    this.#link = link;
    this.#notices = notices;
    link.subscribe('beat', (beat) => this.#handleBeat(beat));
    link.store.subscribe(() => {
      if (!link.isReady) this.#request.isSounding = false;
    });
  }

  /** Whether the last request was a start. */
  get isRequested() {
    return this.#request.onBeat !== null;
  }

  /** Whether the module has reported a beat of the requested click on this connection. */
  get isSounding() {
    return this.#request.isSounding;
  }

  /** Takes the settings of `link.startClick`. `onBeat` gets this click's reports and no others. */
  start(settings, onBeat) {
    const request = createRequest({ tempoBpm: settings.tempoBpm, onBeat });
    return this.#sendRequest(request, async () => {
      this.#confirmStart(request, await this.#link.startClick(settings));
    });
  }

  /** Leaves the module's tempo at `tempoBpm`. */
  stop(tempoBpm) {
    return this.#sendRequest(createRequest({ tempoBpm }), () => this.#link.stopClick(tempoBpm));
  }

  /** A `catch` handler for a request. Offline it shows nothing, because screens have a banner. */
  showFailure = (error) => {
    if (this.#link.isReady) this.#notices.showError(error);
  };

  async #sendRequest(request, sendCommand) {
    this.#request = request;
    try {
      await sendCommand();
    } catch (error) {
      request.hasFailed = true;
      throw error;
    }
  }

  #confirmStart(request, runId) {
    Object.assign(request, { runId, hasFailed: false });
    this.#lastRunId = runId;
  }

  #handleBeat(beat) {
    if (this.#request.hasFailed) this.#recoverFromFailure(beat);
    if (beat.runId !== this.#request.runId) return;
    this.#request.isSounding = true;
    this.#request.onBeat(beat);
  }

  #recoverFromFailure({ runId, tempoBpm }) {
    const request = this.#request;
    // A new click at the requested tempo means that only the start's result was lost.
    if (this.isRequested && runId !== this.#lastRunId && tempoBpm === request.tempoBpm) {
      this.#confirmStart(request, runId);
    } else {
      this.stop(request.tempoBpm).catch(ignoreLinkError);
    }
  }
}

/** A stop has no `onBeat`. `runId` is set once a start is confirmed. */
function createRequest({ tempoBpm, onBeat = null }) {
  return { tempoBpm, onBeat, runId: null, hasFailed: false, isSounding: false };
}
