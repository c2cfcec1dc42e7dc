/** One direction of a link. It loses, duplicates and delays packets; uneven delays reorder them. */
export class FaultyPath {
  #faults;
  #deliver;
  #delayedPackets = [];

  /** `faults` is VirtualRadio's, and is read on every packet. */
  constructor(faults, deliver) {
    this.#faults = faults;
    this.#deliver = deliver;
  }

  get hasDelayedPackets() {
    return this.#delayedPackets.length > 0;
  }

  /** Carries one connection event's packets, and delivers those that are due. */
  transmit(packets, nowMs) {
    const { isSilent, lossRate, duplicateRate, delayRate, maxDelayMs, random } = this.#faults;
    for (const packet of packets) {
      if (isSilent || random() < lossRate) continue;
      const copyCount = random() < duplicateRate ? 2 : 1;
      for (let copy = 0; copy < copyCount; copy++) {
        const delayMs = random() < delayRate ? random() * maxDelayMs : 0;
        this.#delayedPackets.push({ packet, dueAtMs: nowMs + delayMs });
      }
    }
    const due = this.#delayedPackets.filter(({ dueAtMs }) => dueAtMs <= nowMs);
    this.#delayedPackets = this.#delayedPackets.filter(({ dueAtMs }) => dueAtMs > nowMs);
    for (const { packet } of due) this.#deliver(packet);
  }
}
