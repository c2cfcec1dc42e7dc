import { PARAMETERS } from '../../constants/parameters.js';
import { PANEL_SEQUENCE } from '../../constants/protocol.js';
import { countValues, pickValues } from '../../utils/values.js';
import { computeKitChecksum } from '../protocol/valueCodec.js';
import { ChangeSender } from './ChangeSender.js';
import { createLinkError } from './linkErrors.js';
import { StateMirror } from './StateMirror.js';

/** Keeps the kit of one connection in sync: pending changes on top of the mirrored state. */
export class KitChannel {
  #commands;
  #emit;

  constructor({ clock, writer, reader, commands, mtu, emit }) {
    this.#commands = commands;
    this.#emit = emit;
    this.mirror = new StateMirror({
      reader,
      onState: (state, previousState) => this.#publishState(state, previousState),
      onReport: (report, isApplied) => this.#publishReport(report, isApplied),
    });
    this.changes = new ChangeSender({
      clock,
      writer,
      mtu,
      getTarget: () => this.mirror.state,
      onTimeout: (ids) => this.#revertChanges(ids),
    });
  }

  /** Resolves once the mirror shows the command's effect. Callers run one command at a time. */
  async runCommand(command) {
    const pendingResult = this.#commands.send(command);
    // Requesting the state right behind the command saves a round trip.
    this.mirror.refreshInBackground();
    const { revision } = await pendingResult;
    await this.mirror.waitForRevision(revision);
  }

  loadKit(slot) {
    // Paused rather than cancelled: if the load fails, pending changes still reach their kit.
    return this.changes.runPaused(() => this.runCommand({ type: 'loadKit', slot }));
  }

  async saveKit(slot, targetSlot) {
    const { loadCount } = this.mirror.state;
    if (!(await this.changes.waitUntilIdle())) {
      throw createLinkError('changeTimeout', `A change timed out before slot ${slot} was saved`);
    }
    if (this.mirror.state.loadCount !== loadCount) {
      throw createLinkError('stateMismatch', `Slot ${slot} was reloaded before it was saved`);
    }
    const checksum = computeKitChecksum(this.mirror.state.values);
    await this.changes.runPaused(() =>
      this.runCommand({ type: 'saveKit', slot, targetSlot, checksum }),
    );
  }

  #publishState(state, previousState) {
    const isReloaded =
      state.slot !== previousState?.slot || state.loadCount !== previousState.loadCount;
    if (isReloaded) {
      const pendingIds = Object.keys(this.changes.getPendingValues());
      this.changes.cancel(pendingIds.filter((id) => PARAMETERS[id].isKitParameter));
    }
    const values = { ...state.values, ...this.changes.getPendingValues() };
    this.#emit('state', { ...state, values, isReloaded });
  }

  #publishReport({ sequence, values }, isApplied) {
    if (sequence === PANEL_SEQUENCE) {
      if (!isApplied) return;
      this.changes.cancel(Object.keys(values));
      this.#emit('panelEdit', values);
      return;
    }
    const acknowledgedIds = this.changes.acknowledge(sequence);
    const ids = isApplied ? Object.keys(values) : acknowledgedIds;
    // A control with a newer value pending must not move back.
    const settledIds = ids.filter((id) => !this.changes.isPending(id));
    const settledValues = pickValues(this.mirror.state.values, settledIds);
    if (countValues(settledValues) > 0) this.#emit('ack', settledValues);
  }

  #revertChanges(ids) {
    this.#emit('revert', pickValues(this.mirror.state.values, ids));
    // The module may hold the new value, with only its acknowledgements lost.
    this.mirror.refreshInBackground();
  }
}
