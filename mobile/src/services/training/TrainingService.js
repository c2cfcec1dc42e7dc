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
  #moduleClick;
  #userData;
  #preferences;
  #notices;
  #clock;
  #createId;
  #lateHitTimer = null;
  #unsavedSessions = new Set();

  constructor({ device, link, moduleClick, userData, preferences, notices }) {
    this.#link = link;
    this.#moduleClick = moduleClick;
    this.#userData = userData;
    this.#preferences = preferences;
    this.#notices = notices;
    this.#clock = device.clock;
    this.#createId = device.createId;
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
      onTimeUp: () => this.#completeExercise(run),
    });
    this.store.setState({ run, result: null, startError: null });
    this.#startClick(run);
  }

  /** Ends the run in progress, if any, and publishes its result. */
  stopExercise() {
    const run = this.#run;
    if (!run) return;
    this.#clock.clearTimeout(this.#lateHitTimer);
    this.#stopClick(run);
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

  /** Stores the current result, with any earlier one whose write failed. */
  async saveResult() {
    const { session } = this.store.getState().result;
    const sessions = [...this.#unsavedSessions.add(session)];
    try {
      await this.#userData.runTransaction(['sessions'], ({ save }) => {
        for (const record of sessions) save('sessions', record);
      });
      for (const record of sessions) this.#unsavedSessions.delete(record);
      this.#setSaveStatus(session, 'saved');
    } catch (error) {
      this.#setSaveStatus(session, 'failed');
      this.#notices.showError(error);
    }
  }

  async #startClick(run) {
    try {
      await this.#moduleClick.start(run.plan.click, (beat) => run.handleBeat(beat));
      if (run === this.#run) run.beginCountIn();
    } catch (startError) {
      if (run !== this.#run) return;
      // The click is sounding if only the module's answer was lost.
      this.#stopClick(run);
      this.store.setState({ run: null, startError });
    }
  }

  /** Also returns the module to the starting tempo. */
  #stopClick({ plan }) {
    if (!this.#moduleClick.isRequested) return;
    this.#moduleClick.stop(plan.click.tempoBpm).catch(this.#moduleClick.showFailure);
  }

  #completeExercise(run) {
    this.#stopClick(run);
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
