import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.openPad('Snare'));

async function editAndLeave(app) {
  await app.typeValue('Tune', '5');
  await expect.poll(() => app.readPad('snare')).toMatchObject({ tune: 5 });
  await app.tap('Back');
  await app.tap('Back');
}

test('acceptance 3: a low-band gain of +20 dB clamps to +15 dB, on the module too', async ({
  app,
}) => {
  await app.tap('EQ', 'tab');
  await app.typeValue('Low gain', '+20');
  await expect(app.getValueField('Low gain')).toHaveValue('+15.0 dB');
  await expect.poll(async () => (await app.readPad('snare')).eq[0].gainDb).toBe(15);
});

test('acceptance 4: leaving with edits asks, and Discard restores the values', async ({ app }) => {
  await editAndLeave(app);
  await expect(app.getControl('Save')).toBeVisible();
  await expect(app.getControl('Cancel')).toBeVisible();

  await app.tap('Discard');
  await app.tap('Edit kit');

  await expect(app.getControl(/^Snare.* 0\.0$/)).toBeVisible();
  expect(await app.readPad('snare')).toMatchObject({ tune: 0 });
});

test('Cancel in the prompt stays in the editor with the edits', async ({ app }) => {
  await editAndLeave(app);
  await app.tap('Cancel');
  await expect(app.getControl('1 unsaved')).toBeVisible();
});

test('Save in the prompt writes the slot and leaves', async ({ app }) => {
  await editAndLeave(app);
  await app.tap('Save');
  await expect(app.getControl('Edit kit')).toBeVisible();
  expect(await app.readPad('snare', 12)).toMatchObject({ tune: 5 });
});

test('a slider changes the module while it is still held', async ({ app }) => {
  await app.beginDrag(app.getControl('Decay', 'slider'), -150);
  await expect.poll(() => app.readPad('snare')).toMatchObject({ decay: 0 });
});

test('minus and plus move one step', async ({ app }) => {
  await app.tap('Increase Tune');
  await app.tap('Decrease Decay');
  await expect.poll(() => app.readPad('snare')).toMatchObject({ tune: 0.5, decay: 59 });
});

test('an arrow key moves a slider one step', async ({ app }) => {
  await app.getControl('Tune', 'slider').press('ArrowLeft');
  await expect.poll(() => app.readPad('snare')).toMatchObject({ tune: -0.5 });
});

test('every compressor setting reaches the module', async ({ app }) => {
  await app.tap('Compressor', 'tab');
  await app.tap('Compressor', 'switch');
  const typedValues = {
    Threshold: '-30',
    Ratio: '8:1',
    Attack: '0,5',
    Release: '1k',
    'Makeup gain': '6 dB',
  };
  for (const [name, text] of Object.entries(typedValues)) await app.typeValue(name, text);

  const comp = {
    on: true,
    thresholdDb: -30,
    ratio: 8,
    attackMs: 0.5,
    releaseMs: 1000,
    makeupDb: 6,
  };
  await expect.poll(() => app.readPad('snare')).toMatchObject({ comp });
});

test('text that is no number changes nothing and says why', async ({ app }) => {
  await app.typeValue('Tune', 'high');
  await expect(app.getText(/not a number/)).toBeVisible();
  expect(await app.module.changes()).toEqual([]);
});

test('a value that is being typed goes to its own pad when another is chosen', async ({ app }) => {
  await app.getValueField('Decay').fill('10');
  await app.tap('Kick', 'tab');
  await expect
    .poll(() => app.module.changes())
    .toMatchObject([{ padId: 'snare', field: 'decay', value: 10 }]);
});

test('a silent module gives an error and moves the thumb back', async ({ app }) => {
  const slider = app.getControl('Tune', 'slider');
  const thumb = slider.locator('div').nth(1);
  const restingBox = await thumb.boundingBox();
  await app.radio.silence(true);

  await app.drag(slider, 80);

  await expect(app.getText(/did not answer/)).toBeVisible();
  await expect(app.getValueField('Tune')).toHaveValue('0.0 st');
  expect(await thumb.boundingBox()).toEqual(restingBox);
});

test('a drag that is reverted while still held moves the thumb back', async ({ app, page }) => {
  const slider = app.getControl('Tune', 'slider');
  const thumb = slider.locator('div').nth(1);
  const restingBox = await thumb.boundingBox();
  await app.radio.silence(true);

  await app.beginDrag(slider, 80);
  await expect(app.getText(/did not answer/)).toBeVisible();
  await page.mouse.up();

  await expect.poll(() => thumb.boundingBox()).toEqual(restingBox);
});

test('offline, the cached kit is shown read-only', async ({ app }) => {
  await app.openOffline();
  await app.tap('Edit kit');
  await app.tap(/^Snare Maple Snare 14"/);

  await expect(app.getControl('Reconnect')).toBeVisible();
  await expect(app.getControl('Tune', 'slider')).toBeDisabled();
  await expect(app.getControl('Increase Tune')).toBeDisabled();
  await expect(app.getValueField('Tune')).not.toBeEditable();
});
