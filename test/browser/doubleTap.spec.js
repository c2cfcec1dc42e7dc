import { expect, test } from './support/fixtures.js';

test.beforeEach(({ page }) => page.clock.install());

/** Taps twice near the right end of a control, with 150 ms of the page's time between. */
async function doubleTap(app, name) {
  const { clock, mouse } = app.page;
  await app.getControl(name).hover();
  const { x, y, width, height } = await app.getControl(name).boundingBox();
  await clock.pauseAt((await app.page.evaluate(() => Date.now())) + 5000);
  await mouse.click(x + width - 40, y + height / 2);
  await clock.runFor(150);
  await mouse.click(x + width - 40, y + height / 2 - 10);
  await clock.runFor(1000);
}

test('a double tap on a menu item does not answer its confirmation', async ({ app }) => {
  await app.openConnected();
  await app.tap('Kits');
  await app.tap('More for kit 12');

  await doubleTap(app, 'Reset to factory');

  await expect(app.getText('Reset to factory?')).toBeVisible();
});

test('a double tap on the picker’s Done does not save the kit', async ({ app }) => {
  await app.openPad('Snare');
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 13/);

  await doubleTap(app, 'Done');

  expect(await app.module.kit()).toMatchObject({ dirty: true, isUser: false });
});

test('a double tap on plus moves two steps', async ({ app }) => {
  await app.openPad('Snare');
  await doubleTap(app, 'Increase Tune');
  expect(await app.readPad('snare')).toMatchObject({ tune: 1 });
});
