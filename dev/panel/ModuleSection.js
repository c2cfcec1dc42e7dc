import { SLOT_COUNT } from 'lugtone-mobile/src/constants/module.js';
import { PADS } from 'lugtone-mobile/src/constants/pads.js';
import { padColors } from 'lugtone-mobile/src/constants/theme.js';
import { formatSlot } from 'lugtone-mobile/src/utils/kitNames.js';
import { useState, useSyncExternalStore } from 'react';

/** The module's own front: its display, kit dial, pads and a tune knob. */
export function ModuleSection({ module }) {
  const [velocity, setVelocity] = useState(100);
  const [lastPad, setLastPad] = useState(PADS[1]);
  const tuneId = `${lastPad.id}.tune`;

  function subscribe(listener) {
    module.events.on('*', listener);
    return () => module.events.off('*', listener);
  }
  const slot = useSyncExternalStore(subscribe, () => module.flash.activeSlot);
  const name = useSyncExternalStore(subscribe, () => module.flash.getEntry(slot).name);
  const tune = useSyncExternalStore(subscribe, () => module.kits.getValue(tuneId));

  function strikePad(pad) {
    setLastPad(pad);
    module.strikePad(pad.id, velocity);
  }

  return (
    <section>
      <h2>Module</h2>
      <Dial
        label="kit"
        text={`${formatSlot(slot)} ${name}`}
        onTurn={(step) =>
          module.selectKitOnPanel(((slot - 1 + step + SLOT_COUNT) % SLOT_COUNT) + 1)
        }
      />
      <div className="rig-pads">
        {PADS.map((pad) => (
          <button
            key={pad.id}
            aria-label={`Strike ${pad.name}`}
            style={{ borderColor: padColors[pad.id] }}
            onPointerDown={() => strikePad(pad)}
          >
            {pad.name}
          </button>
        ))}
      </div>
      <label>
        Velocity
        <input
          type="range"
          min={1}
          max={127}
          value={velocity}
          onChange={(event) => setVelocity(event.target.valueAsNumber)}
        />
      </label>
      <Dial
        label="tune"
        text={`${lastPad.name} tune ${tune}`}
        onTurn={(step) => module.setValueOnPanel(tuneId, tune + step / 2)}
      />
    </section>
  );
}

function Dial({ label, text, onTurn }) {
  return (
    <div className="rig-dial">
      <button aria-label={`Panel ${label} down`} onClick={() => onTurn(-1)}>
        −
      </button>
      <output>{text}</output>
      <button aria-label={`Panel ${label} up`} onClick={() => onTurn(1)}>
        +
      </button>
    </div>
  );
}
