import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sleep } from 'lugtone-mobile/src/utils/async.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

function listAnnouncedVersions({ phone }) {
  return phone.notifications.map(({ body }) => body.match(/\d+\.\d+\.\d+/)[0]);
}

test('a version is announced once, through reconnects and restarts', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  await simulation.dropAndReconnect();
  await simulation.restartAndConnect();
  assert.deepEqual(listAnnouncedVersions(simulation), ['1.3.0']);
});

test('a later version is announced too', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  simulation.publishRelease('1.4.0');
  await simulation.dropAndReconnect();
  assert.deepEqual(listAnnouncedVersions(simulation), ['1.3.0', '1.4.0']);
});

test('without permission, a notice replaces the notification', async () => {
  const simulation = new FirmwareSimulation();
  simulation.phone.isPermitted = false;
  await simulation.restartAndConnect();
  assert.deepEqual(listAnnouncedVersions(simulation), []);
  assert.match(simulation.getNotice().message, /1\.3\.0/);
});

test('a paused notifier does not prompt for permission', async (context) => {
  const simulation = await FirmwareSimulation.startChecked({ version: '1.2.0' });
  const prompt = context.mock.method(simulation.app.device.notifications, 'requestPermission');
  simulation.app.firmwareNotifier.setPaused(true);
  simulation.publishRelease('1.3.0');
  await simulation.dropAndReconnect();
  assert.equal(prompt.mock.callCount(), 0);
});

test('a pause that starts during the prompt delays the notification until it ends', async () => {
  const simulation = new FirmwareSimulation();
  simulation.phone.isPermitted = sleep(simulation.clock, 2000).then(() => true);
  await simulation.restartAndConnect();
  simulation.app.firmwareNotifier.setPaused(true);
  await simulation.clock.advance(2000);
  assert.deepEqual(listAnnouncedVersions(simulation), []);

  simulation.app.firmwareNotifier.setPaused(false);
  await simulation.clock.advance(0);

  assert.deepEqual(listAnnouncedVersions(simulation), ['1.3.0']);
});
