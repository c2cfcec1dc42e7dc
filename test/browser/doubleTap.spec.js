import { expect, test } from './support/fixtures.js';

test.beforeEach(({ page }) => page.clock.install());

/** Taps `firstName`, and then the spot of `secondName`, with 150 ms of the page's time between. */
async function doubleTap(app, firstName, secondName) {
  const { clock } = app.page;
  await app.getControl(firstName).hover();
  await clock.pauseAt((await app.page.evaluate(() => Date.now())) + 5000);
  await app.getControl(firstName).click({ force: true });
  await clock.runFor(150);
  await app.getControl(secondName).click({ force: true });
  await clock.runFor(1000);
}

test('a double tap on a menu item does not answer its confirmation', async ({ app }) => {
  await app.openConnected();
  await app.tap('Kits');
  await app.tap('More for kit 12');

  await doubleTap(app, 'Reset to factory', 'Reset');

  await expect(app.getText('Reset to factory?')).toBeVisible();
});

test('a double tap on the picker’s Done does not save the kit', async ({ app }) => {
  await app.openPad('Snare');
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 13/);

  await doubleTap(app, 'Done', 'Save');

  expect(await app.module.kit()).toMatchObject({ dirty: true, isUser: false });
});
