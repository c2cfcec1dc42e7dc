import { randomUUID } from 'node:crypto';
import { createServices } from 'lugtone-mobile/src/services/createServices.js';
import { BlobFileStore } from '../device/BlobFileStore.js';
import { VirtualModule } from '../module/VirtualModule.js';
import { ADVERTISEMENT, VirtualRadio } from '../radio/VirtualRadio.js';
import { createSeededRandom } from './createSeededRandom.js';
import { MemoryStorage } from './MemoryStorage.js';
import { SimulatedClock } from './SimulatedClock.js';

/**
 * The app's real services, its real ModuleLink included, against the virtual module in simulated
 * time. `app` holds the services.
 */
export class Simulation {
  clock = new SimulatedClock();
  storage = new MemoryStorage();
  /** The phone's files, as Blobs by name. */
  blobs = new Map();
  app = null;
  radio = null;

  #profileName;
  #random;
  #extraDeviceParts;
  #stopAppTimers = null;

  /** Starts the app and connects it, with kit names and instruments loaded. */
  static async startConnected(options) {
    const simulation = new Simulation(options);
    await simulation.startApp();
    await simulation.connect();
    await simulation.waitForCatalog();
    return simulation;
  }

  /** `device` adds or replaces parts. Without its `serverUrls`, the app calls no server. */
  constructor({ profileName = 'typical', seed = 1, moduleOptions, device } = {}) {
    this.#profileName = profileName;
    this.#random = createSeededRandom(seed);
    this.#extraDeviceParts = device;
    this.module = new VirtualModule({ clock: this.clock, ...moduleOptions });
  }

  /** Kills the running app without warning, if there is one, and starts a new one on its storage. */
  async startApp() {
    const { clock, module, storage } = this;
    const faults = this.radio?.faults ?? { random: this.#random };
    this.#stopAppTimers?.();
    this.radio?.connection?.disconnect();
    this.radio?.setInRange(false);

    this.radio = new VirtualRadio({ module, clock, profileName: this.#profileName });
    this.radio.setFaults(faults);
    const appClock = this.#createAppClock();
    this.app = createServices({
      files: new BlobFileStore(this.blobs),
      createId: randomUUID,
      fetch,
      serverUrls: { backend: null, firmware: null },
      ...this.#extraDeviceParts,
      radio: this.radio,
      storage,
      clock: appClock,
    });
    await this.app.loadStoredData();
    return this.app;
  }

  connect() {
    return this.clock.waitFor(this.app.connection.connect(ADVERTISEMENT));
  }

  waitForCatalog() {
    return this.clock.advanceUntil(() => {
      const { slots, instruments } = this.app.catalog.store.getState();
      return slots.length > 0 && instruments.length > 0;
    });
  }

  waitUntilOnline() {
    return this.clock.advanceUntil(() => this.app.link.isReady);
  }

  /** The state of the app's EditBuffer. */
  getKit() {
    return this.app.buffer.store.getState();
  }

  getNotice() {
    return this.app.notices.store.getState().notice;
  }

  #createAppClock() {
    const { now, setTimeout, clearTimeout } = this.clock;
    let isRunning = true;
    this.#stopAppTimers = () => {
      isRunning = false;
    };
    return {
      now,
      clearTimeout,
      setTimeout: (callback, delayMs) => setTimeout(() => isRunning && callback(), delayMs),
    };
  }
}
