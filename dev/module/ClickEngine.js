import { MAX_TEMPO_BPM } from 'lugtone-mobile/src/constants/module.js';

/** The module's click. Beats are stamped with their scheduled time, so timer jitter never shows. */
export class ClickEngine {
  isOn = false;
  tempoBpm = 120;

  #clock;
  #getUptimeMs;
  #onBeat;
  #timer = null;

  constructor({ clock, getUptimeMs, onBeat }) {
    this.#clock = clock;
    this.#getUptimeMs = getUptimeMs;
    this.#onBeat = onBeat;
  }

  /** `settings` is a `startClick` message. */
  start(settings) {
    this.stop();
    this.isOn = true;
    this.#playBeat(settings, 0, this.#getUptimeMs());
  }

  stop() {
    this.isOn = false;
    this.#clock.clearTimeout(this.#timer);
  }

  #playBeat(settings, beatIndex, exactMs) {
    const { beatsPerBar, countInBars, audibleBars, mutedBars, tempoStepBpm, barsPerStep } =
      settings;
    const barIndex = Math.max(0, Math.floor(beatIndex / beatsPerBar) - countInBars);
    const stepCount = Math.floor(barIndex / barsPerStep);
    this.tempoBpm = Math.min(MAX_TEMPO_BPM, settings.tempoBpm + stepCount * tempoStepBpm);

    const nextExactMs = exactMs + 60000 / this.tempoBpm;
    this.#timer = this.#clock.setTimeout(
      () => this.#playBeat(settings, beatIndex + 1, nextExactMs),
      nextExactMs - this.#getUptimeMs(),
    );
    this.#onBeat({
      runId: settings.requestId,
      beatIndex,
      atMs: Math.round(exactMs),
      nextAtMs: Math.round(nextExactMs),
      tempoBpm: this.tempoBpm,
      isMuted: barIndex % (audibleBars + mutedBars) >= audibleBars,
      isAccent: beatIndex % beatsPerBar === 0,
      volume: settings.volume,
    });
  }
}
