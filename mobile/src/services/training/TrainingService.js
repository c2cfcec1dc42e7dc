import { createStore } from 'zustand/vanilla';
import { MIN_SESSION_SEC } from '../../constants/exercises.js';
import { AppError } from '../../utils/AppError.js';
import {
  createExercisePlan,
  getSettingsError,
  normalizeSettings,
} from '../../utils/exercisePlan.js';
import { createLinkError } from '../link/linkErrors.js';
import { ExerciseRun } from './ExerciseRun.js';
import { TrainingClick } from './TrainingClick.js';

/** How long a completed run waits for hits that are late or still in flight. */
const LATE_HIT_TIMEOUT_MS = 500;

/** Runs one exercise at a time, and saves its session. */
export class TrainingService {
  /** After the first start, exactly one of the three is set. */
  store = createStore(() => ({
    /** The ExerciseRun in progress. */
    run: null,
    /** `{ session, isLinkLost, saveStatus }`, with `tooShort`, `saving`, `saved` or `failed`. */
    result: null,
    /** Why the module did not start the click. */
    startError: null,
  }));

  #link;
  #userData;
  #preferences;
  #notices;
  #clock;
  #createId;
  #click;
  #lateHitTimer = null;

  constructor({ link, userData, preferences, notices, clock, createId }) {
    this.#link = link;
    this.#userData = userData;
    this.#preferences = preferences;
    this.#notices = notices;
    this.#clock = clock;
    this.#createId = createId;
    this.#click = new TrainingClick({ link, notices });
    link.subscribe('beat', (beat) => this.#run?.handleBeat(beat));
    link.subscribe('hit', (hit) => this.#run?.handleHit(hit));
    link.store.subscribe(() => {
      if (!link.isReady) this.stopExercise();
    });
  }

  get #run() {
    return this.store.getState().run;
  }

  /** The settings that the exercise last started with, or its defaults. */
  getSettings(exerciseId) {
    const settings = this.#preferences.store.getState()[toPreferenceName(exerciseId)];
    return normalizeSettings(exerciseId, settings);
  }

  /** Throws if there are no pads or no module. A later failure is published as `startError`. */
  startExercise(exerciseId, requestedSettings) {
    if (this.#run) return;
    const settings = normalizeSettings(exerciseId, requestedSettings);
    const userMessage = getSettingsError(settings);
    if (userMessage) throw new AppError('padIds is empty', { code: 'noPads', userMessage });
    if (!this.#link.isReady) throw createLinkError('disconnected', 'The link is not ready');

    this.#preferences.setPreference(toPreferenceName(exerciseId), settings);
    const run = new ExerciseRun({
      plan: createExercisePlan(exerciseId, settings),
      clock: this.#clock,
      onTimeUp: () => this.#completeExercise(),
    });
    this.store.setState({ run, result: null, startError: null });
    this.#startClick(run);
  }

  /** Ends the run in progress, if any, and publishes its result. */
  stopExercise() {
    const run = this.#run;
    if (!run) return;
    this.#clock.clearTimeout(this.#lateHitTimer);
    this.#click.stop();
    const isLinkLost = !this.#link.isReady;
    const session = {
      id: this.#createId(),
      exercise: run.plan.exerciseId,
      tempoBpm: run.plan.click.tempoBpm,
      velocityBand: run.plan.velocityBand,
      startedAt: run.startedAt,
      ...run.finish({ isLinkLost }),
    };
    const saveStatus = session.durationSec < MIN_SESSION_SEC ? 'tooShort' : 'saving';
    this.store.setState({ run: null, result: { session, isLinkLost, saveStatus } });
    if (saveStatus === 'saving') this.saveResult();
  }

  /** Stores the current result. It can be called again after a failure. */
  async saveResult() {
    const { session } = this.store.getState().result;
    try {
      await this.#userData.runTransaction(['sessions'], ({ save }) => save('sessions', session));
      this.#setSaveStatus(session, 'saved');
    } catch (error) {
      this.#setSaveStatus(session, 'failed');
      this.#notices.showError(error);
    }
  }

  async #startClick(run) {
    try {
      const runId = await this.#click.start(run.plan.click);
      if (run === this.#run) run.followClick(runId);
    } catch (startError) {
      if (run !== this.#run) return;
      // The click is sounding if only the module's answer was lost.
      this.#click.stop();
      this.store.setState({ run: null, startError });
    }
  }

  #completeExercise() {
    this.#click.stop();
    this.#lateHitTimer = this.#clock.setTimeout(() => this.stopExercise(), LATE_HIT_TIMEOUT_MS);
  }

  #setSaveStatus(session, saveStatus) {
    const { result } = this.store.getState();
    if (result?.session === session) this.store.setState({ result: { ...result, saveStatus } });
  }
}

function toPreferenceName(exerciseId) {
  return `${exerciseId}Settings`;
}
