/** The module's click during an exercise. It outlives a dropped link, so a reconnect stops it. */
export class TrainingClick {
  #link;
  #notices;
  /** The starting tempo of the click that may be sounding, or null. */
  #tempoBpm = null;

  constructor({ link, notices }) {
    this.#link = link;
    this.#notices = notices;
    link.store.subscribe(({ mode }, previous) => {
      if (mode === 'ready' && previous.mode !== 'ready') this.stop();
    });
  }

  /** Resolves to the `runId` of the click's beat reports. */
  start(settings) {
    this.#tempoBpm = settings.tempoBpm;
    return this.#link.startClick(settings);
  }

  /** Also returns the module to the starting tempo. Does nothing if the click is already stopped. */
  stop() {
    const tempoBpm = this.#tempoBpm;
    if (tempoBpm === null) return;
    this.#tempoBpm = null;
    this.#link.stopClick(tempoBpm).catch((error) => {
      if (error.code === 'disconnected') this.#tempoBpm = tempoBpm;
      else this.#notices.showError(error);
    });
  }
}
