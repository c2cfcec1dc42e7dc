import { createEmail, getWrongCode } from '../backend/support/mail.js';
import {
  openSettings,
  readMailedCode,
  requestCode,
  runBackup,
  signIn,
  submitCode,
} from './support/account.js';
import { AppDriver } from './support/AppDriver.js';
import { expect, test } from './support/fixtures.js';
import { createChartFile, getDrawnPage, importFiles, openChart } from './support/library.js';

async function openSignedIn(app, email = createEmail()) {
  await app.openOffline();
  await app.tap('Settings');
  await signIn(app, email);
}

async function goToLibrary(app) {
  await app.tap('Back');
  await app.tap('Library', 'tab');
}

async function importAndBackUp(app, title) {
  await app.tap('Back');
  await importFiles(app, createChartFile(title, 3));
  await openSettings(app);
  await runBackup(app);
}

async function restoreOneItem(app) {
  await app.tap('Restore');
  await expect(app.getText('Restored 1 item.')).toBeVisible();
}

test('a second browser restores and opens a chart, and edits on both merge', async ({
  app,
  browser,
}) => {
  const email = createEmail();
  const secondApp = new AppDriver(await browser.newPage());
  await openSignedIn(app, email);
  await importAndBackUp(app, 'Opener');

  await openSignedIn(secondApp, email);
  await restoreOneItem(secondApp);
  await goToLibrary(secondApp);
  await openChart(secondApp, 'Opener');
  await expect(getDrawnPage(secondApp, 'Opener', 1)).toBeVisible();

  await secondApp.tap('Back');
  await secondApp.tap('More for Opener');
  await secondApp.tap('Rename');
  await secondApp.page.getByRole('dialog').getByRole('textbox').fill('Overture');
  await secondApp.tap('Rename');
  await openSettings(secondApp);
  await runBackup(secondApp);
  await importAndBackUp(app, 'Encore');

  for (const device of [app, secondApp]) {
    await restoreOneItem(device);
    await goToLibrary(device);
    await expect(device.getText('Overture')).toBeVisible();
    await expect(device.getText('Encore')).toBeVisible();
  }
  await secondApp.page.close();
});

test('a sign-in survives a restart, until Sign out', async ({ app }) => {
  const email = createEmail();
  await openSignedIn(app, email);
  await app.openOffline();
  await app.tap('Settings');
  await expect(app.getText(email)).toBeVisible();
  await app.tap('Sign out');
  await expect(app.getControl('Sign in')).toBeVisible();
});

test('Delete account asks first, then erases the account', async ({ app, page }) => {
  await openSignedIn(app);
  await app.tap('Delete account');
  await expect(app.getText('Delete your account?')).toBeVisible();
  const [response] = await Promise.all([
    page.waitForResponse('**/api/account'),
    app.tap('Delete account'),
  ]);
  expect(response.status()).toBe(204);
  await expect(app.getControl('Sign in')).toBeVisible();
});

test('events are sent only once Share diagnostics is on', async ({ app, page }) => {
  const eventUrls = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/events') && eventUrls.push(request.url()),
  );
  await app.openConnected();
  await app.tap('Settings');
  await signIn(app, createEmail());
  await runBackup(app);
  expect(eventUrls).toEqual([]);

  const [response] = await Promise.all([
    page.waitForResponse('**/api/events'),
    app.tap('Share diagnostics', 'switch'),
  ]);
  expect(response.status()).toBe(202);
});

test('the Haptics switch survives a restart', async ({ app }) => {
  await app.openOffline();
  await app.tap('Settings');
  await app.tap('Haptics', 'switch');
  await app.openOffline();
  await app.tap('Settings');
  await expect(app.getControl('Haptics', 'switch')).not.toBeChecked();
});

test('Forget module asks first, then disconnects and drops the last-connected flag', async ({
  app,
}) => {
  await app.openConnected();
  await app.tap('Settings');
  await app.tap(/^Forget module/);
  await app.tap('Forget');
  await app.tap('Back');
  await expect(app.getText('Connected')).toBeHidden();
  await app.open();
  await expect(app.getControl(/^LT-9/)).not.toContainText(/last connected/i);
});

test('Forget module offers to save unsaved edits', async ({ app }) => {
  await app.openConnected();
  await app.module.panelSet('snare', 'tune', 3);
  await app.tap('Settings');
  await app.tap(/^Forget module/);
  await app.tap('Forget');
  await app.tap('Save');
  await expect(app.getText(/was forgotten/)).toBeVisible();
  expect((await app.readPad('snare', 12)).tune).toBe(3);
});

test('the Firmware row opens the Firmware screen', async ({ app }) => {
  await app.openConnected();
  await app.tap('Settings');
  await app.tap(/^Firmware/);
  await expect(app.getControl('Firmware', 'heading')).toBeVisible();
});

test.describe('when a request fails', () => {
  test.use({ expectedError: /Failed to load resource/ });

  test('a wrong code is explained, and the right one still signs in', async ({ app }) => {
    const email = createEmail();
    await app.openOffline();
    await app.tap('Settings');
    await requestCode(app, email);
    const code = await readMailedCode(app, email);
    await submitCode(app, getWrongCode(code));
    await expect(app.getText(/code is wrong or has expired/)).toBeVisible();
    await submitCode(app, code);
    await expect(app.getText(email)).toBeVisible();
  });

  test('Send a new code clears the refused one', async ({ app }) => {
    const email = createEmail();
    await app.openOffline();
    await app.tap('Settings');
    await requestCode(app, email);
    await submitCode(app, getWrongCode(await readMailedCode(app, email)));
    await app.getText(/code is wrong or has expired/).waitFor();
    await app.tap('Send a new code');
    await expect(app.getControl('Code', 'textbox')).toBeEmpty();
    await expect(app.getText(/code is wrong or has expired/)).toBeHidden();
  });

  test('a backup says "Try again later", and works once the server is back', async ({
    app,
    page,
  }) => {
    await openSignedIn(app);
    await page.route('**/api/backup', (route) => route.abort(), { times: 1 });
    await app.tap('Back up now');
    await expect(app.getText(/Try again later/)).toBeVisible();
    await runBackup(app);
    await expect(app.getText(/^Last backup/)).toBeVisible();
  });
});
