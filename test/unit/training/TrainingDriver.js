import { startPlayAlong } from 'lugtone-dev/rig/startPlayAlong.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

/** Runs exercises in a Simulation. */
export class TrainingDriver {
  static async startConnected(options) {
    return new TrainingDriver(await Simulation.startConnected(options));
  }

  constructor(simulation) {
    this.simulation = simulation;
    this.clock = simulation.clock;
    this.module = simulation.module;
  }

  get training() {
    return this.simulation.app.training;
  }

  getState() {
    return this.training.store.getState();
  }

  getRunState() {
    return this.getState().run.store.getState();
  }

  playAlong(options) {
    startPlayAlong(this.simulation, { padId: 'snare', ...options });
  }

  /** Starts 10 s at 100 BPM, unless `settings` differ. */
  startExercise(exerciseId = 'tempoCheck', settings = {}) {
    this.training.startExercise(exerciseId, { tempoBpm: 100, durationSec: 10, ...settings });
  }

  /** Advances to `elapsedMs` after the end of the countdown. */
  async advancePastCountdown(elapsedMs) {
    await this.clock.advanceUntil(() => this.getRunState().progress.countdown === 0);
    await this.clock.advance(elapsedMs);
  }

  async waitForResult() {
    await this.clock.advanceUntil(() => this.getState().result !== null);
    return this.getState().result;
  }

  /** Runs an exercise to its end, and resolves to its session. */
  async completeExercise(exerciseId, settings) {
    this.startExercise(exerciseId, settings);
    return (await this.waitForResult()).session;
  }

  readStoredSessions() {
    return this.simulation.app.records.readAll('sessions');
  }
}
