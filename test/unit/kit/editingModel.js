// The actions and the oracle of editingModel.test.js.
import assert from 'node:assert/strict';
import { ADVERTISEMENT } from 'lugtone-dev/radio/VirtualRadio.js';
import { selectIsEditable } from 'lugtone-mobile/src/services/kit/kitSelectors.js';
import { ignoreLinkError } from 'lugtone-mobile/src/services/link/linkErrors.js';

const SETTLE_MS = 25_000;

/** Drives a Simulation and records, independently of the app, which values must survive. */
export class EditingModel {
  #simulation;
  /**
   * For `<slot> <parameterId>`: `values` lists the last acknowledged edit and everything the user
   * chose after it. Once `isAcknowledged`, the parameter has to end on one of them.
   */
  #expectations = new Map();
  #requestedSaveSlots = [];
  #unrequestedWriteSlots = [];

  constructor(simulation) {
    this.#simulation = simulation;
    this.#watchAcks();
    const { flash } = simulation.module;
    const writeKit = flash.writeKit.bind(flash);
    flash.writeKit = (slot, ...contents) => {
      const index = this.#requestedSaveSlots.indexOf(slot);
      if (index === -1) this.#unrequestedWriteSlots.push(slot);
      else this.#requestedSaveSlots.splice(index, 1);
      writeKit(slot, ...contents);
    };
  }

  async runAction({ type, id, value, slot }) {
    const { app, module, radio } = this.#simulation;
    const kit = this.#simulation.getKit();
    switch (type) {
      case 'edit':
        return this.#recordUserChanges(() => app.editor.setValue(id, value));
      case 'undo':
        return this.#recordUserChanges(() => app.editor.undo());
      case 'redo':
        return this.#recordUserChanges(() => app.editor.redo());
      case 'reapply':
        return this.#recordUserChanges(() => app.editor.reapplyLostEdits());
      case 'compare':
        return app.editor.toggleCompare();
      case 'save':
        if (!selectIsEditable(kit)) return;
        this.#requestedSaveSlots.push(kit.slot);
        app.slots.saveKit().catch(ignoreLinkError);
        return;
      case 'discard':
        if (!selectIsEditable(kit)) return;
        this.#dropExpectations(kit.slot);
        app.slots
          .discardEdits()
          .catch(ignoreLinkError)
          .then(() => this.#dropExpectations(kit.slot));
        return;
      case 'select':
        app.slots.selectKit(slot).catch(ignoreLinkError);
        return;
      case 'panelSelect':
        return module.selectKitOnPanel(slot);
      case 'panelEdit':
        this.#recordPanelEdit(id, value);
        return module.setValueOnPanel(id, value);
      case 'toggleSilence':
        return radio.setFaults({ isSilent: !radio.faults.isSilent });
      case 'drop':
        return radio.connection?.drop();
      case 'powerCut':
        return module.powerCycle();
      case 'restart':
        await this.#simulation.startApp();
        this.#watchAcks();
        this.#simulation.app.connection.connect(ADVERTISEMENT).catch(ignoreLinkError);
    }
  }

  async settleLink() {
    const simulation = this.#simulation;
    const noFaults = { isSilent: false, lossRate: 0, duplicateRate: 0, delayRate: 0 };
    simulation.radio.setFaults(noFaults);
    await simulation.clock.advance(SETTLE_MS);
    await simulation.connect();
  }

  assertAppMatchesModule() {
    const { flash, kits } = this.#simulation.module;
    const kit = this.#simulation.getKit();
    const audibleValues = kit.isComparing ? { ...kit.values, ...kit.savedValues } : kit.values;
    assert.equal(kit.slot, flash.activeSlot);
    assert.equal(kit.activity, null);
    assert.deepEqual(kit.savedValues, flash.getValues(kit.slot));
    assert.deepEqual(audibleValues, { ...kits.editBuffer, ...flash.moduleValues });
  }

  assertNoUnrequestedWrites() {
    assert.deepEqual(this.#unrequestedWriteSlots, []);
  }

  assertAcknowledgedEditsSurvive() {
    const { app, module } = this.#simulation;
    const kit = this.#simulation.getKit();
    for (const { slot, id, values, isAcknowledged } of this.#expectations.values()) {
      if (!isAcknowledged) continue;
      const draft = app.drafts.getEdits({ moduleId: ADVERTISEMENT.id, slot });
      const shownValues = slot === kit.slot ? kit.values : module.flash.getValues(slot);
      // An edit survives if it is in effect, or in the draft that Reapply offers.
      const survivors = [shownValues[id], draft[id]];
      assert.ok(
        survivors.some((value) => values.includes(value)),
        `Slot ${slot} ${id} has ${survivors}, expected one of ${values}`,
      );
    }
  }

  #recordUserChanges(action) {
    const before = this.#simulation.getKit();
    action();
    for (const [id, value] of Object.entries(this.#simulation.getKit().values)) {
      if (value !== before.values[id]) this.#getExpectation(before.slot, id).values.push(value);
    }
  }

  #recordPanelEdit(id, value) {
    const expectation = this.#getExpectation(this.#simulation.module.flash.activeSlot, id);
    expectation.values.push(value);
    expectation.panelValue = value;
  }

  #watchAcks() {
    this.#simulation.app.link.subscribe('ack', (values) => {
      const { slot, isComparing } = this.#simulation.getKit();
      if (isComparing) return;
      for (const [id, value] of Object.entries(values)) {
        const expectation = this.#getExpectation(slot, id);
        const index = expectation.values.indexOf(value);
        // A delayed ack can predate the panel edit that the module now holds.
        const moduleValue = this.#simulation.module.kits.getValue(id);
        const isOutdated = moduleValue !== value && moduleValue === expectation.panelValue;
        if (index === -1 || isOutdated) continue;
        expectation.values.splice(0, index);
        expectation.isAcknowledged = true;
      }
    });
  }

  #getExpectation(slot, id) {
    const key = `${slot} ${id}`;
    if (!this.#expectations.has(key)) {
      this.#expectations.set(key, { slot, id, values: [], isAcknowledged: false });
    }
    return this.#expectations.get(key);
  }

  #dropExpectations(slot) {
    for (const [key, expectation] of this.#expectations) {
      if (expectation.slot === slot) this.#expectations.delete(key);
    }
  }
}
