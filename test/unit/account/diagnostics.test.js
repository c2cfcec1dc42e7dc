import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { AppError } from 'lugtone-mobile/src/utils/AppError.js';

const ERROR = new AppError('Cannot import Secret.pdf', {
  code: 'emptyFile',
  userMessage: 'Secret.pdf is empty.',
});
const COMPONENT_STACK =
  '\n    at SongRow (index.bundle:1:2)\n    at SetlistScreen (index.bundle:3:4)';

/** Records each event that is sent, and fails its delivery. */
async function startRecording() {
  const events = [];
  async function fetch(url, { body }) {
    if (url === '/api/events') events.push(JSON.parse(body));
    throw new TypeError('Network request failed');
  }
  const serverUrls = { backend: '/api', firmware: null };
  const appInfo = { version: '1.0.0', platform: 'ios' };
  const simulation = new Simulation({ device: { fetch, serverUrls, appInfo } });
  await simulation.startApp();
  const setSharing = (isOn) => simulation.app.preferences.setPreference('isDiagnosticsOn', isOn);
  return { simulation, events, setSharing };
}

async function triggerEvents(simulation) {
  await simulation.connect();
  simulation.app.notices.showError(ERROR);
  simulation.app.diagnostics.reportCrash(ERROR, COMPONENT_STACK);
}

test('nothing is sent on a fresh install', async () => {
  const { simulation, events } = await startRecording();
  await triggerEvents(simulation);
  assert.deepEqual(events, []);
});

test('usage, errors and crashes are sent while sharing is on', async () => {
  const { simulation, events, setSharing } = await startRecording();
  await setSharing(true);
  await triggerEvents(simulation);
  assert.deepEqual(
    events.map(({ name }) => name),
    ['started', 'moduleConnected', 'errorShown', 'crash'],
  );
});

test('nothing is sent after sharing is switched off', async () => {
  const { simulation, events, setSharing } = await startRecording();
  await setSharing(true);
  events.length = 0;
  await setSharing(false);
  await triggerEvents(simulation);
  assert.deepEqual(events, []);
});

test("events hold an error's code and components, but not its messages", async () => {
  const { simulation, events, setSharing } = await startRecording();
  await setSharing(true);
  await triggerEvents(simulation);
  const [{ code }, { componentNames }] = events.slice(-2);
  assert.deepEqual([code, componentNames], ['emptyFile', ['SongRow', 'SetlistScreen']]);
  assert.doesNotMatch(JSON.stringify(events), /Secret/);
});

test('an undelivered event is dropped without a retry or a notice', async () => {
  const { simulation, events, setSharing } = await startRecording();
  await setSharing(true);
  await simulation.clock.advance(0);
  assert.equal(simulation.getNotice(), null);
  await simulation.clock.advance(600_000);
  assert.equal(events.length, 1);
});
