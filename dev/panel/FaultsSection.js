const FAULT_RATE = 0.2;

export function FaultsSection({ module, radio }) {
  const setFaultRate = (name) => (isOn) => radio.setFaults({ [name]: isOn ? FAULT_RATE : 0 });
  const switches = {
    'Lose packets': setFaultRate('lossRate'),
    'Duplicate packets': setFaultRate('duplicateRate'),
    'Delay and reorder packets': setFaultRate('delayRate'),
    'Go silent': (isOn) => radio.setFaults({ isSilent: isOn }),
    'Out of range': (isOn) => radio.setInRange(!isOn),
    'Phone’s radio off': (isOn) => radio.setState(isOn ? 'off' : 'ready'),
  };
  return (
    <section>
      <h2>Faults</h2>
      {Object.entries(switches).map(([label, setSwitch]) => (
        <label key={label}>
          <input type="checkbox" onChange={(event) => setSwitch(event.target.checked)} />
          {label}
        </label>
      ))}
      <button onClick={() => module.powerCycle()}>Cut the power</button>
    </section>
  );
}
