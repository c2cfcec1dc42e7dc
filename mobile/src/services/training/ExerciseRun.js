import { createStore } from 'zustand/vanilla';
import { findCurrentBeatIndex } from '../../utils/beatGrid.js';
import { getProgress } from '../../utils/exercisePlan.js';
import { clamp } from '../../utils/ranges.js';
import { classifyHit, measureHits, scoreRun } from '../../utils/scoring.js';

/**
 * Follows one run of the module's click and collects its hits. The phone's clock paces the display
 * and the end of the run; offsets come from the module's stamps alone.
 */
export class ExerciseRun {
  /** `progress` comes from `getProgress`. `lastHit` is null or `{ offsetMs, velocity, verdict }`. */
  store;

  #clock;
  #onTimeUp;
  #hits = [];
  #lastReportedBeatIndex = 0;
  #timer = null;
  // Time 0 of the beat grid, on each of the two clocks.
  #moduleOriginMs = null;
  #phoneOriginMs = Infinity;

  constructor({ plan, clock, onTimeUp }) {
    this.store = createStore(() => ({ progress: getProgress(plan, -Infinity), lastHit: null }));
    this.plan = plan;
    this.startedAt = new Date(clock.now()).toISOString();
    this.#clock = clock;
    this.#onTimeUp = onTimeUp;
  }

  /** Starts the count-in, once the module has confirmed the click. */
  beginCountIn() {
    this.#syncPhoneClock(this.plan.beats[0]);
    this.#updateProgress();
  }

  /** Any one report fixes the whole grid, so lost ones do not matter. */
  handleBeat({ beatIndex, atMs }) {
    const beat = this.plan.beats[beatIndex];
    if (!beat) return;
    this.#moduleOriginMs = atMs - beat.timeMs;
    this.#lastReportedBeatIndex = Math.max(this.#lastReportedBeatIndex, beatIndex);
    this.#syncPhoneClock(beat);
  }

  handleHit(hit) {
    if (hit.isAudition || !this.plan.padIds.includes(hit.padId)) return;
    this.#hits.push(hit);
    const [measuredHit] = measureHits(this.plan, this.#toGridTime([hit]));
    if (!measuredHit) return;
    const verdict = classifyHit(measuredHit, this.plan.velocityBand);
    this.store.setState({ lastHit: { ...measuredHit, verdict } });
  }

  /** Ends the run, and returns its `durationSec` with the fields of `scoreRun`. */
  finish({ isLinkLost }) {
    this.#clock.clearTimeout(this.#timer);
    // The system can take seconds to report a drop, so the run ends at the first unreported beat.
    const firstUnreportedMs = this.plan.beats[this.#lastReportedBeatIndex + 1]?.timeMs ?? Infinity;
    const endMs = Math.min(this.#getElapsedMs(), isLinkLost ? firstUnreportedMs : Infinity);
    const durationMs = clamp(endMs, 0, this.plan.durationMs);
    return {
      durationSec: Math.floor(durationMs / 1000),
      ...scoreRun({ ...this.plan, durationMs }, this.#toGridTime(this.#hits)),
    };
  }

  /** Reports are only ever late, so the one that implies the earliest origin is the most exact. */
  #syncPhoneClock(beat) {
    this.#phoneOriginMs = Math.min(this.#phoneOriginMs, this.#clock.now() - beat.timeMs);
  }

  /** Negative during the count-in. */
  #getElapsedMs() {
    return this.#clock.now() - this.#phoneOriginMs;
  }

  #toGridTime(hits) {
    if (this.#moduleOriginMs === null) return [];
    return hits.map(({ atMs, velocity }) => ({ timeMs: atMs - this.#moduleOriginMs, velocity }));
  }

  /** Runs on every beat and every whole second, until the time is up. */
  #updateProgress() {
    const { beats, durationMs } = this.plan;
    const elapsedMs = this.#getElapsedMs();
    this.store.setState({ progress: getProgress(this.plan, elapsedMs) });
    if (elapsedMs >= durationMs) {
      this.#onTimeUp();
      return;
    }
    const nextBeatMs = beats[findCurrentBeatIndex(beats, elapsedMs) + 1].timeMs;
    const nextSecondMs = (Math.floor(elapsedMs / 1000) + 1) * 1000;
    const delayMs = Math.min(nextBeatMs, nextSecondMs) - elapsedMs;
    this.#timer = this.#clock.setTimeout(() => this.#updateProgress(), delayMs);
  }
}
