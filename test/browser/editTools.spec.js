import { expect, test } from './support/fixtures.js';

// Every test starts with the snare's tune changed from 0 to 3, and its decay from 60 to 20.
test.beforeEach(async ({ app }) => {
  await app.openPad('Snare');
  await app.typeValue('Tune', '3');
  await app.typeValue('Decay', '20');
  await expectSnare(app, { tune: 3, decay: 20 });
});

function expectSnare(app, expected) {
  return expect.poll(() => app.readPad('snare')).toMatchObject(expected);
}

test('Undo says what it undid, and Redo brings it back', async ({ app }) => {
  await app.tap('Undo');
  await expect(app.getText('Undone: Snare decay')).toBeVisible();
  await expectSnare(app, { tune: 3, decay: 60 });
  await app.tap('Redo');
  await expectSnare(app, { decay: 20 });
});

test('Compare flips the module between the saved and the edited kit', async ({ app }) => {
  await app.tap('Compare');
  await expectSnare(app, { tune: 0, decay: 60 });
  await app.tap('Compare');
  await expectSnare(app, { tune: 3, decay: 20 });
});

test('the list of changes shows old and new, and reverts one', async ({ app }) => {
  await app.tap('2 unsaved');
  await expect(app.getText('0.0 st → +3.0 st')).toBeVisible();
  await app.tap('Revert Snare tune');
  await expectSnare(app, { tune: 0, decay: 20 });
});

test('Save as writes another slot and leaves its source alone', async ({ app }) => {
  await app.tap('Back');
  await app.tap('More for this kit');
  await app.tap('Save as');
  await app.tap(/^013/);
  await app.tap('Replace');
  await app.getControl('Kit name', 'textbox').fill('Tight Snare');
  await app.tap('Save');

  await expect(app.getControl('Tight Snare', 'heading')).toBeVisible();
  expect(await app.readPad('snare', 13)).toMatchObject({ tune: 3 });
  expect(await app.readPad('snare', 12)).toMatchObject({ tune: 0 });
});

test('a pasted pad sends only what differs', async ({ app }) => {
  await app.tap('Copy and paste');
  await app.tap('Copy pad');
  await app.tap('Tom 1', 'tab');
  await app.tap('Copy and paste');
  await app.tap(/^Paste pad/);

  await expect
    .poll(() => app.readPad('tom1'))
    .toEqual({ ...(await app.readPad('snare')), padId: 'tom1' });
  const tomChanges = (await app.module.changes()).filter(({ padId }) => padId === 'tom1');
  expect(tomChanges.map(({ field }) => field)).toEqual(['instrumentId', 'tune', 'decay']);
});

test('a panel edit shows at once', async ({ app }) => {
  await app.module.panelSet('snare', 'tune', -7);
  await expect(app.getValueField('Tune')).toHaveValue('−7.0 st');
});

test('after a power cut, Reapply brings the edits back', async ({ app }) => {
  await app.module.powerCycle();
  await app.tap('Reapply');
  await expectSnare(app, { tune: 3, decay: 20 });
});

test('after a restart during Compare, Reapply brings the edits back', async ({ app }) => {
  await app.tap('Compare');
  await expectSnare(app, { tune: 0 });
  await app.openConnected();
  await app.tap('Reapply');
  await expectSnare(app, { tune: 3, decay: 20 });
});

test('after a kit change on the panel, the edits wait in their own slot', async ({ app }) => {
  await app.module.panelSelect(1);
  await expect(app.getText('Classic Birch')).toBeVisible();
  await expect(app.getControl('Reapply')).toBeHidden();

  await app.module.panelSelect(12);
  await app.tap('Reapply');

  await expectSnare(app, { tune: 3, decay: 20 });
});

test('offline, leaving asks nothing and keeps the edits', async ({ app }) => {
  await app.radio.drop();
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.getText('Module offline. Your edits are kept.')).toBeVisible();
  await app.radio.restore();
  await app.getText('Connected').waitFor();

  await app.tap('Edit kit');
  await app.tap('Save');

  await expect.poll(() => app.readPad('snare', 12)).toMatchObject({ tune: 3, decay: 20 });
});
