import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.openPad('Snare'));

test('picking a note tunes the pad to it, beside the saved note', async ({ app }) => {
  await app.tap(/^G3/);
  await app.tap('A3', 'radio');
  await expect(app.getControl('A3 220.0 Hz · ±0¢ Saved: G3')).toBeVisible();
  await expect.poll(() => app.readPad('snare')).toMatchObject({ tune: 2 });
});

test('the notes follow an instrument that the panel loads meanwhile', async ({ app }) => {
  const { instrumentId } = await app.readPad('snare');
  await app.tap(/^G3/);
  await app.module.panelSet('snare', 'instrumentId', instrumentId + 1);
  await expect(app.getControl('F3', 'radio')).toBeChecked();
});

test('a pad that another pad’s solo silences says so', async ({ app }) => {
  await app.module.panelSet('kick', 'solo', true);
  await expect(app.getText(/silent: another pad is soloed/)).toBeVisible();
});

test('an unpitched sound shows semitones only', async ({ app }) => {
  await app.tap('Crash', 'tab');
  await expect(app.getText('semitones')).toBeVisible();
  await expect(app.getText(/Hz/)).toBeHidden();
});

test('holding plus repeats, as one undo step', async ({ app, page }) => {
  await app.getControl('Increase Tune').hover();
  await page.mouse.down();
  await expect.poll(async () => (await app.readPad('snare')).tune).toBeGreaterThan(2);
  await page.mouse.up();

  await app.tap('Undo');

  await expect.poll(() => app.readPad('snare')).toMatchObject({ tune: 0 });
});

test('Tune toms shows its result before it changes the module', async ({ app }) => {
  await app.tap('Back');
  await app.tap('Tune toms');
  await app.tap('Higher note');
  await app.tap('Fifths', 'tab');
  await expect(app.getText('174.6 Hz')).toBeVisible();
  expect(await app.module.changes()).toEqual([]);
});

test('Tune toms plays the toms in turn', async ({ app }) => {
  await app.tap('Back');
  await app.tap('Tune toms');
  await app.tap('Apply and play');
  await expect
    .poll(() => app.module.hits())
    .toMatchObject([{ padId: 'tom1' }, { padId: 'tom2' }, { padId: 'tom3' }]);
});

test('Tune toms says when a drum cannot reach its note', async ({ app }) => {
  await app.module.panelSet('tom3', 'tune', 12);
  await app.getControl('1 unsaved').waitFor();
  await app.tap('Back');
  await app.tap('Tune toms');
  await app.tap('Fifths', 'tab');
  await expect(app.getText('Tom 1 cannot reach E4. It stops at C#4.')).toBeVisible();
});
