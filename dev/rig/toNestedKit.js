// Converts flat parameter values to the nested Kit shape that `window.rig` exposes.
import { PADS } from 'lugtone-mobile/src/constants/pads.js';
import { EQ_BANDS, KIT_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { countValues, diffKit } from 'lugtone-mobile/src/utils/values.js';

export function toNestedKit(flash, slot, values) {
  const { name, isUser } = flash.getEntry(slot);
  return {
    slot,
    name,
    isUser,
    pads: PADS.map(({ id }) => ({
      padId: id,
      ...readFields(values, id),
      eq: readEq(values, id),
      comp: readFields(values, `${id}.comp`),
    })),
    effects: {
      ...readFields(values, 'effects'),
      masterEqOn: values['master.eqOn'] === 1,
      masterEq: readEq(values, 'master'),
      masterComp: readFields(values, 'master.comp'),
    },
    dirty: countValues(diffKit(values, flash.getValues(slot))) > 0,
  };
}

function readEq(values, groupId) {
  return EQ_BANDS.map(({ id }) => ({ band: id, ...readFields(values, `${groupId}.eq.${id}`) }));
}

/** The parameters whose id is `prefix` plus one more segment. */
function readFields(values, prefix) {
  const fields = {};
  for (const { id, kind } of KIT_PARAMETERS) {
    const name = id.split('.').at(-1);
    if (id === `${prefix}.${name}`)
      fields[name] = kind === 'switch' ? values[id] === 1 : values[id];
  }
  return fields;
}
