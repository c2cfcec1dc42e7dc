import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { MODULE_MODEL } from '../../constants/module.js';
import { PADS } from '../../constants/pads.js';
import { PROTOCOL_VERSION, RESOURCE } from '../../constants/protocol.js';
import { decodeDirectory, decodeIdentity, decodeInstruments } from '../protocol/resources.js';
import { createLinkError, ignoreLinkError } from './linkErrors.js';
import { LinkSession } from './LinkSession.js';

const AUDITION_VELOCITY = 100;
const STEADY_CLICK = {
  countInBars: 0,
  audibleBars: 1,
  mutedBars: 0,
  tempoStepBpm: 0,
  barsPerStep: 1,
};

/**
 * The app's interface to one module, over any radio (see docs/architecture.md).
 *
 * Events, for `subscribe`:
 * - `state`: the module's whole state, with pending changes on top
 * - `ack`, `panelEdit`, `revert`: the values that the module holds for some parameters
 * - `hit`: `{ padId, velocity, atMs, isAudition }`, stamped by the module's clock
 * - `beat`: `{ runId, beatIndex, atMs, tempoBpm, isMuted }`, stamped by the same clock
 */
export class ModuleLink {
  /** `mode` is `offline`, `ready`, `bootLoader` or `incompatible` (another protocol version). */
  store = createStore(() => ({ mode: 'offline', moduleId: null, identity: null }));

  #radio;
  #clock;
  #events = mitt();
  #session = null;

  constructor({ radio, clock }) {
    this.#radio = radio;
    this.#clock = clock;
  }

  get isReady() {
    return this.store.getState().mode === 'ready';
  }

  /** Returns the function that unsubscribes. */
  subscribe(eventType, listener) {
    this.#events.on(eventType, listener);
    return () => this.#events.off(eventType, listener);
  }

  /** Connects, shakes hands and reads the active kit. Resolves to the module's identity. */
  async connect(moduleId) {
    await this.disconnect();
    let session = null;
    const connection = await this.#radio.connect(moduleId, {
      onPacket: (packet) => session?.handlePacket(packet),
      onDrop: () => {
        if (session === this.#session) this.disconnect();
      },
    });
    session = new LinkSession({ connection, clock: this.#clock, emit: this.#events.emit });
    this.#session = session;
    try {
      return await this.#performHandshake(session, moduleId);
    } catch (error) {
      if (session === this.#session) await this.disconnect();
      throw error;
    }
  }

  async disconnect() {
    const session = this.#session;
    if (!session) return;
    this.#session = null;
    const closing = session.close();
    this.store.setState({ mode: 'offline' });
    await closing;
  }

  /** Sends `{ parameterId: value }`. Each value ends in an `ack` or a `revert`, unless replaced. */
  sendParameters(changes) {
    this.#getReadySession().kit.changes.send(changes);
  }

  /** Sends throttled changes without waiting for their timers. */
  flushParameters() {
    this.#session?.kit.changes.sendThrottledNow();
  }

  async loadKit(slot) {
    await this.#getReadySession().kit.loadKit(slot);
  }

  /** Stores the edit buffer of `slot` in `targetSlot`, which becomes the active slot. */
  async saveKit(slot, targetSlot) {
    await this.#getReadySession().kit.saveKit(slot, targetSlot);
  }

  async copyKit(slot, targetSlot) {
    await this.#getReadySession().kit.runCommand({ type: 'copyKit', slot, targetSlot });
  }

  async renameKit(slot, name) {
    await this.#getReadySession().kit.runCommand({ type: 'renameKit', slot, name });
  }

  async resetKit(slot) {
    await this.#getReadySession().kit.runCommand({ type: 'resetKit', slot });
  }

  async readDirectory() {
    return this.#getReadySession().reader.read(RESOURCE.directory, decodeDirectory);
  }

  async readInstruments() {
    return this.#getReadySession().reader.read(RESOURCE.instruments, decodeInstruments);
  }

  /** Sounds a pad once pending changes have landed. It is not retried: a late sound misleads. */
  async auditionPad(padId) {
    if (!this.isReady) return;
    const { kit, commands } = this.#session;
    if (!(await kit.changes.waitUntilIdle())) return;
    const padIndex = PADS.findIndex(({ id }) => id === padId);
    const command = { type: 'audition', padIndex, velocity: AUDITION_VELOCITY };
    await commands.send(command, 1).catch(ignoreLinkError);
  }

  /**
   * Starts the click at beat 0, and resolves to the `runId` that its `beat` events carry.
   * `settings` is `{ tempoBpm, beatsPerBar, volume }`, plus any field of STEADY_CLICK.
   */
  async startClick(settings) {
    const command = { ...STEADY_CLICK, ...settings, type: 'startClick' };
    const { requestId } = await this.#getReadySession().commands.send(command);
    return requestId;
  }

  /** Stops the click, and leaves the module's tempo at `tempoBpm`. */
  async stopClick(tempoBpm) {
    await this.#getReadySession().commands.send({ type: 'stopClick', tempoBpm });
  }

  /**
   * Transfers `image`, resuming if the boot loader holds part of it, and commits it. The module
   * then restarts, which drops the link. `onProgress` gets a fraction, 0 to 1.
   */
  async sendFirmware({ image, sha256, onProgress }) {
    const session = this.#session;
    if (!session) throw createLinkError('disconnected', 'sendFirmware needs a connection');
    // An unanswered request leaves the module's mode unknown, and only a new handshake tells it.
    const disconnectOnTimeout = (error) => {
      if (error.code !== 'timeout') throw error;
      this.disconnect();
      throw createLinkError('disconnected', 'Disconnected after a timeout', error);
    };
    const sendCommand = (command) => session.commands.send(command).catch(disconnectOnTimeout);

    const { partialImage } = await session.reader
      .read(RESOURCE.identity, decodeIdentity)
      .catch(disconnectOnTimeout);
    const canResume = partialImage?.sha256 === sha256;
    if (!canResume) await sendCommand({ type: 'beginFirmware', sizeBytes: image.length });
    if (session !== this.#session) throw createLinkError('disconnected', 'The connection closed');
    this.store.setState({ mode: 'bootLoader' });

    const stream = concatBytes(hexToBytes(sha256), image);
    await session.firmware.send(stream, canResume ? partialImage.offset : 0, onProgress);
    await sendCommand({ type: 'commitFirmware' });
  }

  async #performHandshake(session, moduleId) {
    const identity = await session.reader.read(RESOURCE.identity, decodeIdentity);
    if (identity.model !== MODULE_MODEL) {
      throw createLinkError('unsupportedModel', `Model ${identity.model} is not ${MODULE_MODEL}`);
    }
    const mode = getMode(identity);
    this.store.setState({ moduleId, identity });
    if (mode === 'ready') await session.kit.mirror.refresh();
    if (session !== this.#session) throw createLinkError('disconnected', 'The connection closed');
    this.store.setState({ mode });
    return identity;
  }

  #getReadySession() {
    const { mode } = this.store.getState();
    if (mode !== 'ready') throw createLinkError('disconnected', `Link mode is ${mode}, not ready`);
    return this.#session;
  }
}

function getMode({ isBootLoader, protocolVersion }) {
  if (isBootLoader) return 'bootLoader';
  return protocolVersion === PROTOCOL_VERSION ? 'ready' : 'incompatible';
}
