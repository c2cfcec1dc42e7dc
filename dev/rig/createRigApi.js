import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { ROUTE_OUTPUTS, ROUTE_SOURCES } from 'lugtone-mobile/src/constants/routing.js';
import { startPlayAlong } from './startPlayAlong.js';
import { toNestedKit } from './toNestedKit.js';

const MAX_LOG_ENTRIES = 2000;

/** `window.rig`, through which browser tests drive the module. See docs/development.md. */
export function createRigApi({ module, radio, clock }) {
  const { flash } = module;
  const changeLog = createEventLog(module, 'change');
  const hitLog = createEventLog(module, 'hit');
  let stopPlayAlong = null;

  return {
    module: {
      kit: () => toNestedKit(flash, flash.activeSlot, module.kits.editBuffer),
      slot: (slot) => toNestedKit(flash, slot, flash.getValues(slot)),
      state: () => ({
        masterLevel: flash.moduleValues['module.masterLevel'],
        routes: listRoutes(flash.moduleValues),
        click: { on: module.click.isOn, tempoBpm: module.click.tempoBpm },
        firmwareVersion: flash.firmwareVersion,
      }),
      changes: () =>
        changeLog.map(({ atMs, id, value }) => {
          const { groupId, field, kind } = PARAMETERS[id];
          return { atMs, padId: groupId, field, value: kind === 'switch' ? value === 1 : value };
        }),
      hits: () => hitLog,
      strike: (padId, velocity = 100) => module.strikePad(padId, velocity),
      playAlong(options) {
        stopPlayAlong?.();
        stopPlayAlong = options ? startPlayAlong({ module, clock }, options) : null;
      },
      panelSelect: (slot) => module.selectKitOnPanel(slot),
      panelSet: (padId, field, value) => module.setValueOnPanel(`${padId}.${field}`, Number(value)),
      powerCycle: () => module.powerCycle(),
    },
    radio: {
      silence: (isSilent = true) => radio.setFaults({ isSilent }),
      setFaults: (faults) => radio.setFaults(faults),
      setState: (state) => radio.setState(state),
      drop: () => radio.setInRange(false),
      restore: () => radio.setInRange(true),
    },
  };
}

function createEventLog(module, eventType) {
  const entries = [];
  module.events.on(eventType, (entry) => {
    if (entries.push(entry) > MAX_LOG_ENTRIES) entries.shift();
  });
  return entries;
}

function listRoutes(moduleValues) {
  return ROUTE_SOURCES.flatMap((source) =>
    ROUTE_OUTPUTS.map((output) => ({
      source: source.id,
      output: output.id,
      enabled: moduleValues[`module.route.${source.id}.${output.id}`] === 1,
    })),
  );
}
