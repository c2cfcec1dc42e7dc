import { expect, test } from './support/fixtures.js';
import { seedSetlist } from './support/records.js';
import { openSetlist } from './support/stage.js';

const BADGE = 'Firmware 1.3.0 is available';

async function openFirmware(app, options) {
  await app.openConnected({ firmware: 'newer', link: 'good', ...options });
  await app.tap(BADGE);
}

/** On the poor link the transfer takes half a minute, so it is still running afterwards. */
async function beginSlowTransfer(app) {
  await openFirmware(app, { link: 'poor' });
  await app.tap('Install');
  await app.getText('Sending to the module').waitFor();
}

async function openPerformOffline(app, options) {
  await app.openOffline(options);
  await seedSetlist(app, 'Friday', [{ title: 'Opener' }]);
  await openSetlist(app, 'Friday');
  await app.tap('Perform');
}

async function readModuleVersion(app) {
  return (await app.module.state()).firmwareVersion;
}

const getNotification = (app) => app.getControl('Notification', 'status');

test('acceptance 9: a newer version shows the badge and notification, and installs', async ({
  app,
}) => {
  await app.openConnected({ firmware: 'newer' });
  await expect(getNotification(app)).toContainText('1.3.0');
  await app.tap(BADGE);
  await expect(app.getText('1.2.0')).toBeVisible();
  await expect(app.getText(/The hi-hat follows/)).toBeVisible();

  await app.tap('Install');

  const progressBar = app.getControl('Update progress', 'progressbar');
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await expect(app.getText(/Do not power off/)).toBeVisible();
  await app.getText('Update complete').waitFor({ timeout: 30_000 });
  expect(await readModuleVersion(app)).toBe('1.3.0');
  await app.tap('Done');
  await expect(app.getControl('Edit kit')).toBeVisible();
  await expect(app.getControl(BADGE)).toBeHidden();
});

test('acceptance 10: a hash mismatch aborts the update before any transfer', async ({ app }) => {
  await openFirmware(app, { firmware: 'bad-hash' });
  await app.tap('Install');

  await expect(app.getText(/file is damaged, so nothing was sent/)).toBeVisible();
  await expect(app.getControl('Retry')).toBeEnabled();
  // A module in its boot loader sounds no pad.
  await app.module.strike('snare');
  expect(await app.module.hits()).toHaveLength(1);
  await app.tap('Back');
  await expect(app.getControl(BADGE)).toBeVisible();
});

test('Back is blocked during an update, and a dropped link resumes it', async ({ app }) => {
  await beginSlowTransfer(app);
  await app.radio.drop();
  await app.tap('Back');
  await expect(app.getText('Wait for the update to finish.')).toBeVisible();
  await expect(app.getText('Connection lost')).toBeVisible();

  await app.radio.restore();

  await expect(app.getText('Sending to the module')).toBeVisible();
});

test('Install is refused below 30% battery', async ({ app }) => {
  await openFirmware(app, { battery: 29 });
  await app.tap('Install');
  await expect(app.getText(/Charge it to at least 30%/)).toBeVisible();
});

test('Install needs a connected module', async ({ app }) => {
  await openFirmware(app);
  await app.radio.drop();
  await expect(app.getControl('Install')).toBeDisabled();
  await expect(app.getControl('Reconnect')).toBeVisible();
});

test('Install asks about unsaved edits, and a saved edit survives the update', async ({ app }) => {
  await app.openConnected({ firmware: 'newer', link: 'good' });
  await app.module.panelSet('snare', 'tune', 3);
  await app.getText('Edited').waitFor();
  await app.tap(BADGE);
  await app.tap('Install');
  await app.tap('Save');
  await app.getText('Update complete').waitFor();
  expect((await app.readPad('snare')).tune).toBe(3);
});

test('a module with an older protocol leads to Firmware', async ({ app }) => {
  await app.openConnected({ firmware: 'newer', protocol: 0 });
  await app.tap('Update');
  await expect(app.getControl('Install')).toBeEnabled();
});

test.describe('with a failing server', () => {
  test.use({ expectedError: /Failed to load resource/ });

  test('the check is skipped silently', async ({ app, page }) => {
    const checked = page.waitForResponse(/firmware\/latest/);
    await app.openConnected({ firmware: 'error' });
    expect((await checked).status()).toBe(500);
    await expect(app.getControl(/^Firmware/)).toBeHidden();
    await app.tap('Settings');
    await app.tap(/^Firmware/);
    await expect(app.getText('Could not check for updates')).toBeVisible();
    // A retrying assertion would pass once a notification or a notice has timed out.
    expect(await getNotification(app).or(page.getByRole('alert')).count()).toBe(0);
  });

  test('after an app restart, Connect goes to Firmware and finishes from the kept file', async ({
    app,
    page,
  }) => {
    await beginSlowTransfer(app);
    await page.route(/fake-firmware/, (route) => route.abort());
    await app.open({ link: 'good' });
    await app.tap(/^LT-9/);

    await app.tap('Done');

    await expect(app.getControl('Edit kit')).toBeVisible();
    expect(await readModuleVersion(app)).toBe('1.3.0');
  });
});

test('the notification waits until Perform is closed', async ({ app, page }) => {
  await openPerformOffline(app, { firmware: 'newer' });
  const checked = page.waitForResponse(/firmware\/latest/);
  await app.tap('Connect');
  await app.tap(/^LT-9/);
  await (await checked).finished();
  await app.getControl('Opener', 'heading').hover();
  expect(await getNotification(app).count()).toBe(0);

  await app.tap('Back');

  await expect(getNotification(app)).toBeVisible();
});

test('a resumed update opens Firmware only once Perform is closed', async ({ app }) => {
  await beginSlowTransfer(app);
  await openPerformOffline(app, { link: 'poor' });
  await app.tap('Reconnect');
  await expect(app.getControl('Finish update')).toBeVisible();
  await expect(app.getControl('Opener', 'heading')).toBeVisible();

  await app.tap('Back');

  await expect(app.getText('Sending to the module')).toBeVisible();
});
