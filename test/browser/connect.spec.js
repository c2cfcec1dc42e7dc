import { expect, test } from './support/fixtures.js';

test('acceptance 1: without permission, Connect explains why and links to settings', async ({
  app,
}) => {
  await app.open({ permission: 'denied' });
  await expect(app.getText(/uses Bluetooth to find your drum module/)).toBeVisible();
  await expect(app.getControl('Open settings')).toBeVisible();
  await expect(app.getControl(/^LT-9/)).toBeHidden();
});

test('acceptance 2: tapping the module leads to Home, connected, with the active kit', async ({
  app,
}) => {
  await app.open();
  await app.module.panelSelect(23);
  await app.tap(/^LT-9/);

  await expect(app.getText('Connected')).toBeVisible();
  await expect(app.getText((await app.module.kit()).name)).toBeVisible();
  await expect(app.getText('Active kit · 023')).toBeVisible();
});

test('granting permission after the explanation starts the scan', async ({ app }) => {
  await app.open({ permission: 'undetermined' });
  await app.tap('Continue');
  await expect(app.getControl(/^LT-9/)).toBeVisible();
});

test('a banner says that the radio is off', async ({ app }) => {
  await app.open({ radio: 'off' });
  await expect(app.getText(/Bluetooth is off/)).toBeVisible();
});

test('a module shows its signal strength and that it was last connected', async ({ app }) => {
  await app.openConnected();
  await app.open({ link: 'poor' });
  await expect(app.getText('Weak signal · Last connected')).toBeVisible();
});

test('a failed connect says what to do and can be retried', async ({ app }) => {
  await app.open();
  await app.getControl(/^LT-9/).waitFor();
  await app.radio.drop();
  await app.tap(/^LT-9/);
  await expect(app.getText(/Check that the module is on/)).toBeVisible();

  await app.radio.restore();
  await app.tap('Retry');

  await expect(app.getText('Connected')).toBeVisible();
});

test('another model is refused in plain words', async ({ app }) => {
  await app.open({ model: 'LT-5' });
  await app.tap(/^LT-9/);
  await expect(app.getText(/works only with the LT-9/)).toBeVisible();
});

test('a module with a newer protocol asks for a newer app', async ({ app }) => {
  await app.openConnected({ protocol: 2 });
  await expect(app.getText(/Update Lugtone/)).toBeVisible();
});

test('after continuing without a module, Home offers to connect', async ({ app }) => {
  await app.openOffline();
  await app.tap('Connect');
  await app.connect();
  await expect(app.getControl('Edit kit')).toBeVisible();
});

test('Reconnect restores a dropped link', async ({ app }) => {
  await app.openConnected();
  await app.openOffline();
  await app.tap('Reconnect');
  await expect(app.getText('Connected')).toBeVisible();
});

test('a failed Reconnect offers the module list, which closes when the link returns', async ({
  app,
}) => {
  await app.openConnected();
  await app.radio.drop();
  await app.tap('Reconnect');
  await app.tap('Choose module');
  await expect(app.getText('Nearby modules')).toBeVisible();

  await app.radio.restore();

  await expect(app.getText('Connected')).toBeVisible();
});
