import { PADS } from 'lugtone-mobile/src/constants/pads.js';
import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { PANEL_SEQUENCE, RESOURCE, RESULT } from 'lugtone-mobile/src/constants/protocol.js';
import {
  decodeMessage,
  encodeMessage,
  getChannel,
} from 'lugtone-mobile/src/services/protocol/messages.js';
import {
  encodeDirectory,
  encodeIdentity,
  encodeInstruments,
  encodeState,
} from './resourceEncoders.js';
import { ResourceServer } from './ResourceServer.js';

const STATUS_INTERVAL_MS = 1000;
const KIT_CHANNEL = getChannel('loadKit');

const RESOURCE_ENCODERS = {
  [RESOURCE.identity]: encodeIdentity,
  [RESOURCE.state]: encodeState,
  [RESOURCE.directory]: encodeDirectory,
  [RESOURCE.instruments]: encodeInstruments,
};

/** The module's end of one connection: bytes in through `receivePacket`, out through `takePacket`. */
export class ModuleConnection {
  #module;
  #clock;
  #onPacketReady;
  #resources;
  #outbox = [];
  #revision = 0;
  #minKitRevision = 0;
  #panelRevisionById = new Map();
  #lastHitId = 0;
  #lastSequenceById = new Map();
  #lastResultByChannel = new Map();
  #statusTimer = null;

  constructor({ module, clock, mtu, onPacketReady }) {
    this.#module = module;
    this.#clock = clock;
    this.#onPacketReady = onPacketReady;
    this.#resources = new ResourceServer({
      mtu,
      encodeResource: (resource) => RESOURCE_ENCODERS[resource](module, this.#revision),
    });
    this.#scheduleStatus();
  }

  receivePacket(packet) {
    const message = decodeMessage(packet);
    if (!message) return;
    if (message.type === 'read') this.#handleRead(message);
    else if (message.type === 'change') this.#handleChange(message);
    else if (message.type === 'firmwareChunk') this.#handleFirmwareChunk(message);
    else if (message.type !== 'result' && 'requestId' in message) this.#handleCommand(message);
  }

  /** Reports, results, hits and beats overtake resource chunks. */
  takePacket() {
    const message = this.#outbox.shift() ?? this.#resources.takeChunk();
    return message && encodeMessage(message);
  }

  sendMessage(message) {
    this.#outbox.push(message);
    this.#onPacketReady();
  }

  announcePanelEdit(id) {
    this.#sendReport(PANEL_SEQUENCE, [id]);
    this.#panelRevisionById.set(id, this.#revision);
  }

  sendHit({ padId, velocity, atMs, isAudition }) {
    this.#lastHitId = (this.#lastHitId + 1) & 0xffff;
    this.sendMessage({
      type: 'hit',
      hitId: this.#lastHitId,
      padIndex: PADS.findIndex(({ id }) => id === padId),
      velocity,
      atMs,
      isAudition: Number(isAudition),
    });
  }

  announceKitLoad() {
    this.#minKitRevision = ++this.#revision;
    this.sendMessage({ type: 'status', revision: this.#revision });
  }

  close() {
    this.#clock.clearTimeout(this.#statusTimer);
  }

  #sendReport(sequence, ids) {
    const values = Object.fromEntries(ids.map((id) => [id, this.#module.kits.getValue(id)]));
    this.sendMessage({ type: 'report', revision: ++this.#revision, sequence, values });
    this.#scheduleStatus();
  }

  #scheduleStatus() {
    this.#clock.clearTimeout(this.#statusTimer);
    this.#statusTimer = this.#clock.setTimeout(() => {
      if (!this.#module.bootLoader.isActive) {
        this.sendMessage({ type: 'status', revision: this.#revision });
      }
      this.#scheduleStatus();
    }, STATUS_INTERVAL_MS);
  }

  #handleRead(message) {
    if (this.#module.bootLoader.isActive && message.resource !== RESOURCE.identity) return;
    this.#resources.handleRead(message);
    this.#onPacketReady();
  }

  #handleChange({ sequence, slot, baseRevision, values }) {
    const module = this.#module;
    if (module.bootLoader.isActive) return;
    const isCurrentKit = slot === module.flash.activeSlot && baseRevision >= this.#minKitRevision;
    for (const [id, value] of Object.entries(values)) {
      const isStale =
        sequence <= (this.#lastSequenceById.get(id) ?? 0) ||
        baseRevision < (this.#panelRevisionById.get(id) ?? 0) ||
        (PARAMETERS[id].isKitParameter && !isCurrentKit);
      if (isStale) continue;
      this.#lastSequenceById.set(id, sequence);
      module.applyValue(id, value);
    }
    this.#sendReport(sequence, Object.keys(values));
  }

  #handleFirmwareChunk(chunk) {
    const { bootLoader } = this.#module;
    if (!bootLoader.isActive) return;
    bootLoader.writeChunk(chunk);
    this.sendMessage({ type: 'firmwareProgress', offset: bootLoader.offset });
  }

  #handleCommand(command) {
    const { requestId } = command;
    const channel = getChannel(command.type);
    const lastResult = this.#lastResultByChannel.get(channel);
    if (lastResult?.requestId === requestId) {
      this.sendMessage(lastResult);
      return;
    }
    if (lastResult && isOlderRequest(requestId, lastResult.requestId)) return;

    const { loadCount } = this.#module.kits;
    const resultCode = this.#module.executeCommand(command);
    if (channel === KIT_CHANNEL && resultCode === RESULT.ok) {
      this.#revision += 1;
      const isLoadOrSave = command.type === 'saveKit' || this.#module.kits.loadCount !== loadCount;
      if (isLoadOrSave) this.#minKitRevision = this.#revision;
    }
    const result = { type: 'result', requestId, resultCode, revision: this.#revision };
    this.#lastResultByChannel.set(channel, result);
    this.sendMessage(result);
  }
}

/** Request ids wrap at 65536, so only the 1024 before `lastRequestId` count as older. */
function isOlderRequest(requestId, lastRequestId) {
  return ((lastRequestId - requestId) & 0xffff) <= 1024;
}
