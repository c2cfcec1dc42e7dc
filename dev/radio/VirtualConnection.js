import { ATT_HEADER_BYTES } from 'lugtone-mobile/src/constants/protocol.js';
import { FaultyPath } from './FaultyPath.js';

/**
 * A Bluetooth LE connection's timing: packets move only at connection events, a few each way, and
 * an answer leaves no earlier than the event after its request.
 */
export class VirtualConnection {
  /** Bytes handed to the air so far, for the benchmark's floors. */
  byteCounts = { toModule: 0, toApp: 0 };

  #module;
  #clock;
  #profile;
  #onDrop;
  #moduleEnd;
  #toModule;
  #toApp;
  #openedAtMs;
  #lastEventIndex = 0;
  #queuedPackets = [];
  #resumeWriter = null;
  #eventTimer = null;
  #isOpen = true;

  constructor({ module, clock, profile, faults, onPacket, onDrop }) {
    this.mtu = profile.mtu;
    this.#module = module;
    this.#clock = clock;
    this.#profile = profile;
    this.#onDrop = onDrop;
    this.#openedAtMs = clock.now();
    this.#moduleEnd = module.acceptConnection({
      mtu: profile.mtu,
      onPacketReady: () => this.#scheduleEvent(),
      onHangUp: () => this.drop(),
    });
    this.#toModule = new FaultyPath(faults, (packet) => {
      if (this.#isOpen) this.#moduleEnd.receivePacket(packet);
    });
    this.#toApp = new FaultyPath(faults, (packet) => {
      if (this.#isOpen) onPacket(packet);
    });
  }

  /** Resolves when the controller, which buffers one event's packets, has room for another. */
  async write(packet) {
    if (!this.#isOpen) return;
    this.#queuedPackets.push(this.#assertFitsMtu(packet));
    this.#scheduleEvent();
    if (this.#queuedPackets.length < this.#profile.packetsPerInterval) return;
    await new Promise((resolve) => {
      this.#resumeWriter = resolve;
    });
  }

  async disconnect() {
    if (!this.#isOpen) return;
    this.#isOpen = false;
    this.#clock.clearTimeout(this.#eventTimer);
    this.#module.closeConnection();
    this.#resumeWriter?.();
  }

  drop() {
    if (!this.#isOpen) return;
    this.disconnect();
    this.#onDrop();
  }

  #scheduleEvent() {
    if (!this.#isOpen || this.#eventTimer !== null) return;
    const { intervalMs } = this.#profile;
    const elapsedMs = this.#clock.now() - this.#openedAtMs;
    this.#lastEventIndex = Math.max(this.#lastEventIndex, Math.floor(elapsedMs / intervalMs)) + 1;
    const delayMs = this.#lastEventIndex * intervalMs - elapsedMs;
    this.#eventTimer = this.#clock.setTimeout(() => this.#runEvent(), delayMs);
  }

  #runEvent() {
    this.#eventTimer = null;
    const appPackets = this.#queuedPackets.splice(0);
    const modulePackets = this.#takeModulePackets();
    for (const packet of appPackets) this.byteCounts.toModule += packet.length;
    for (const packet of modulePackets) this.byteCounts.toApp += packet.length;

    this.#toModule.transmit(appPackets, this.#clock.now());
    this.#toApp.transmit(modulePackets, this.#clock.now());
    if (appPackets.length > 0) this.#resumeWriter?.();

    const hasDelayedPackets = this.#toModule.hasDelayedPackets || this.#toApp.hasDelayedPackets;
    if (modulePackets.length > 0 || hasDelayedPackets) this.#scheduleEvent();
  }

  #takeModulePackets() {
    const packets = [];
    while (packets.length < this.#profile.packetsPerInterval) {
      const packet = this.#moduleEnd.takePacket();
      if (!packet) break;
      packets.push(this.#assertFitsMtu(packet));
    }
    return packets;
  }

  #assertFitsMtu(packet) {
    if (packet.length > this.mtu - ATT_HEADER_BYTES) {
      throw new RangeError(`A packet of ${packet.length} bytes exceeds MTU ${this.mtu}`);
    }
    return packet;
  }
}
