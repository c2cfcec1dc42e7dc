import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.openConnected();
  await app.tap('Kits');
});

async function renameKit(app, slot, name) {
  await app.tap(`More for kit ${slot}`);
  await app.tap('Rename');
  await app.getControl('Kit name', 'textbox').fill(name);
  await app.tap('Rename');
}

test('tapping a kit selects it on the module', async ({ app }) => {
  await app.tap(/^003/);
  await expect.poll(() => app.module.kit()).toMatchObject({ slot: 3 });
});

test('the list scrolls to slot 100', async ({ app, page }) => {
  await app.getControl(/^003/).hover();
  await page.mouse.wheel(0, 6000);
  await expect(app.getControl('100 Funk Hybrid Preset')).toBeInViewport();
});

test('Edit selects the kit and opens the editor', async ({ app }) => {
  await app.tap('More for kit 5');
  await app.tap('Edit');
  await expect(app.getControl('Classic Mahogany', 'heading')).toBeVisible();
  expect(await app.module.kit()).toMatchObject({ slot: 5 });
});

test('Rename stores a name typed with curly quotes', async ({ app }) => {
  await renameKit(app, 2, 'Jo’s kit');
  await expect(app.getControl("002 Jo's kit User")).toBeVisible();
  expect(await app.module.slot(2)).toMatchObject({ name: "Jo's kit" });
});

test('Rename names a character that the module cannot show', async ({ app }) => {
  await renameKit(app, 2, 'Größe');
  await expect(app.getText(/cannot show “ö”/)).toBeVisible();
});

test('a Rename that fails keeps the typed name', async ({ app }) => {
  await app.tap('More for kit 2');
  await app.tap('Rename');
  await app.getControl('Kit name', 'textbox').fill('Mine');
  await app.radio.drop();

  await app.tap('Rename');

  await expect(app.getText(/module is not connected/)).toBeVisible();
  await expect(app.getControl('Kit name', 'textbox')).toHaveValue('Mine');
});

test('Copy to slot names the kit that is lost, then copies', async ({ app }) => {
  await app.tap('More for kit 2');
  await app.tap('Copy to slot');
  await app.tap(/^004/);
  await expect(app.getText('Classic Acrylic in slot 004 will be lost.')).toBeVisible();
  await app.tap('Replace');

  const { name, pads } = await app.module.slot(2);
  await expect.poll(() => app.module.slot(4)).toMatchObject({ name, pads, isUser: true });
});

test('Reset to factory brings the preset back', async ({ app }) => {
  await renameKit(app, 2, 'Mine');
  await app.getControl('002 Mine User').waitFor();
  await app.tap('More for kit 2');
  await app.tap('Reset to factory');
  await app.tap('Reset');
  await expect(app.getControl('002 Classic Maple Preset')).toBeVisible();
});

test('selecting another kit asks about unsaved edits', async ({ app }) => {
  await app.module.panelSet('snare', 'tune', 4);
  await app.getControl(/^012.*Edited/).waitFor();
  await app.tap(/^003/);
  await app.tap('Save');

  await expect.poll(() => app.module.kit()).toMatchObject({ slot: 3 });
  expect(await app.readPad('snare', 12)).toMatchObject({ tune: 4 });
});
