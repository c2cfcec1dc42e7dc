import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/async.js';
import { ignoreLinkError } from './linkErrors.js';

const MODULE_RECORD = { collection: 'module', id: 'last' };
const RECONNECT_DELAYS_MS = [500, 1000, 2000, 4000, 8000];

/** Connects to a module, remembers it, and reconnects after a drop. */
export class ConnectionService {
  store = createStore(() => ({
    /** `disconnected`, `connecting` or `connected`. */
    status: 'disconnected',
    /** The id of the module that is being connected to, or that is reconnected to after a drop. */
    targetId: null,
    /** The last module connected: `{ id, name, model, firmwareVersion, lastConnectedAt }`. */
    module: null,
  }));

  #link;
  #records;
  #notices;
  #clock;
  #enqueue = createTaskQueue();
  #reconnectTimer = null;
  #reconnectCount = 0;

  constructor({ link, records, notices, clock }) {
    this.#link = link;
    this.#records = records;
    this.#notices = notices;
    this.#clock = clock;
    link.store.subscribe(({ mode }) => {
      if (mode === 'offline' && this.store.getState().status === 'connected') this.#handleDrop();
    });
  }

  async load() {
    this.store.setState({ module: await this.#records.read(MODULE_RECORD) });
  }

  /** Connects to `{ id, name }`. Rejects with the reason; only a drop is retried automatically. */
  async connect(target) {
    const wasReconnecting = this.store.getState().targetId === target.id;
    this.store.setState({ targetId: target.id });
    try {
      await this.#enqueue(() => this.#attemptConnection(target));
    } catch (error) {
      if (wasReconnecting) this.#scheduleReconnect();
      else if (this.store.getState().targetId === target.id)
        this.store.setState({ targetId: null });
      throw error;
    }
  }

  /** Disconnects, stops reconnecting and deletes the remembered module. */
  async forgetModule() {
    await this.#records.remove(MODULE_RECORD);
    this.#clock.clearTimeout(this.#reconnectTimer);
    this.store.setState({ status: 'disconnected', targetId: null, module: null });
    await this.#link.disconnect();
  }

  async #attemptConnection({ id, name }) {
    const isCurrentTarget = () => this.store.getState().targetId === id;
    const { status, module } = this.store.getState();
    if (!isCurrentTarget() || (status === 'connected' && module.id === id)) return;

    this.#clock.clearTimeout(this.#reconnectTimer);
    this.store.setState({ status: 'connecting' });
    try {
      const identity = await this.#link.connect(id);
      if (isCurrentTarget()) this.#rememberModule(id, name, identity);
      else await this.#link.disconnect();
    } finally {
      if (this.store.getState().status === 'connecting') {
        this.store.setState({ status: 'disconnected' });
      }
    }
  }

  #rememberModule(id, name, { model, firmwareVersion }) {
    const lastConnectedAt = new Date(this.#clock.now()).toISOString();
    const module = { id, name, model, firmwareVersion, lastConnectedAt };
    this.store.setState({ status: 'connected', module });
    this.#records.write(MODULE_RECORD, module).catch(this.#notices.showError);
  }

  #handleDrop() {
    this.store.setState({ status: 'disconnected' });
    this.#reconnectCount = 0;
    this.#scheduleReconnect();
  }

  #scheduleReconnect() {
    const delayMs = RECONNECT_DELAYS_MS[this.#reconnectCount] ?? RECONNECT_DELAYS_MS.at(-1);
    this.#reconnectCount += 1;
    this.#clock.clearTimeout(this.#reconnectTimer);
    this.#reconnectTimer = this.#clock.setTimeout(() => {
      const { module, targetId } = this.store.getState();
      if (module?.id === targetId) this.connect(module).catch(ignoreLinkError);
    }, delayMs);
  }
}
