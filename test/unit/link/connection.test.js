import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

function recordConnectTimes({ radio, clock }) {
  const startMs = clock.now();
  const times = [];
  const connect = radio.connect.bind(radio);
  radio.connect = (...args) => {
    times.push(clock.now() - startMs);
    return connect(...args);
  };
  return times;
}

test('another model is refused and not remembered', async () => {
  const simulation = new Simulation({ moduleOptions: { model: 'LT-5' } });
  await simulation.startApp();

  await assert.rejects(simulation.connect(), { code: 'unsupportedModel' });

  assert.equal(simulation.app.connection.store.getState().module, null);
});

test('another protocol version connects, but not for editing', async () => {
  const simulation = new Simulation({ moduleOptions: { protocolVersion: 2 } });
  await simulation.startApp();

  await simulation.connect();

  assert.equal(simulation.app.link.store.getState().mode, 'incompatible');
  assert.equal(simulation.getKit().isOnline, false);
});

test('a silent module fails the handshake', async () => {
  const simulation = new Simulation();
  await simulation.startApp();
  simulation.radio.setFaults({ isSilent: true });

  await assert.rejects(simulation.connect(), { code: 'timeout' });
});

test('after a drop, reconnect attempts back off', async () => {
  const simulation = await Simulation.startConnected();
  const attemptTimes = recordConnectTimes(simulation);

  simulation.radio.setInRange(false);
  await simulation.clock.advance(10_000);

  // Each failed attempt takes 60 ms.
  assert.deepEqual(attemptTimes, [500, 1560, 3620, 7680]);
});

test('the app reconnects by itself when the module is back in range', async () => {
  const simulation = await Simulation.startConnected();
  simulation.radio.setInRange(false);
  await simulation.clock.advance(60_000);

  simulation.radio.setInRange(true);
  await simulation.clock.advance(16_000);

  assert.equal(simulation.app.connection.store.getState().status, 'connected');
});

test('a failed first connect is not retried', async () => {
  const simulation = new Simulation();
  await simulation.startApp();
  simulation.radio.setInRange(false);
  const attemptTimes = recordConnectTimes(simulation);

  await assert.rejects(simulation.connect(), { code: 'connectFailed' });
  await simulation.clock.advance(60_000);

  assert.equal(attemptTimes.length, 1);
});

test('a forgotten module is not reconnected', async () => {
  const simulation = await Simulation.startConnected();
  const attemptTimes = recordConnectTimes(simulation);

  await simulation.app.forgetModule();
  await simulation.clock.advance(60_000);

  assert.deepEqual(attemptTimes, []);
});

test('forgetting the module removes it and its cache from storage', async () => {
  const simulation = await Simulation.startConnected();

  await simulation.app.forgetModule();
  await simulation.clock.advance(1000);

  assert.deepEqual([...simulation.storage.items.keys()], []);
});
