import { createLinkError } from 'lugtone-mobile/src/services/link/linkErrors.js';
import { sleep } from 'lugtone-mobile/src/utils/async.js';
import { LINK_PROFILES } from './linkProfiles.js';
import { VirtualConnection } from './VirtualConnection.js';

export const ADVERTISEMENT = { id: 'D4:7A:19:C0:4F:2A', name: 'LT-9 4F2A' };

const FIRST_ADVERTISEMENT_MS = 30;
const CONNECT_DURATION_MS = 60;
const ADVERTISING_INTERVAL_MS = 500;

/** The radio interface of docs/architecture.md, over the air to one VirtualModule. */
export class VirtualRadio {
  /** Rates are probabilities for each packet. Tests replace `random` with a seeded generator. */
  faults = {
    isSilent: false,
    lossRate: 0,
    duplicateRate: 0,
    delayRate: 0,
    maxDelayMs: 120,
    random: Math.random,
  };
  connection = null;

  #module;
  #clock;
  #profile;
  #state;
  #stateListeners = new Set();
  #isInRange = true;

  constructor({ module, clock, profileName = 'typical', state = 'ready' }) {
    this.#module = module;
    this.#clock = clock;
    this.#profile = LINK_PROFILES[profileName];
    this.#state = state;
  }

  async getState() {
    return this.#state;
  }

  async requestPermission() {
    if (this.#state === 'undetermined') this.#state = 'ready';
    return this.#state;
  }

  onStateChange(listener) {
    this.#stateListeners.add(listener);
  }

  scan({ onFound }) {
    let timer;
    const advertise = () => {
      if (this.#isInRange) onFound({ ...ADVERTISEMENT, rssi: this.#profile.rssi });
      timer = this.#clock.setTimeout(advertise, ADVERTISING_INTERVAL_MS);
    };
    timer = this.#clock.setTimeout(advertise, FIRST_ADVERTISEMENT_MS);
    return () => this.#clock.clearTimeout(timer);
  }

  async connect(moduleId, { onPacket, onDrop }) {
    await sleep(this.#clock, CONNECT_DURATION_MS);
    if (!this.#isInRange || this.#state !== 'ready' || moduleId !== ADVERTISEMENT.id) {
      throw createLinkError('connectFailed', `Module ${moduleId} is unreachable`);
    }
    this.connection = new VirtualConnection({
      module: this.#module,
      clock: this.#clock,
      profile: this.#profile,
      faults: this.faults,
      onPacket,
      onDrop,
    });
    return this.connection;
  }

  setState(state) {
    this.#state = state;
    if (state !== 'ready') this.connection?.drop();
    for (const listener of this.#stateListeners) listener(state);
  }

  setFaults(faults) {
    Object.assign(this.faults, faults);
  }

  setInRange(isInRange) {
    this.#isInRange = isInRange;
    if (!isInRange) this.connection?.drop();
  }
}
