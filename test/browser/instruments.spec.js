import { INSTRUMENTS } from 'lugtone-dev/module/instruments.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ app }) => app.openPad('Snare'));

async function readInstrumentName(app) {
  const { instrumentId } = await app.readPad('snare');
  return INSTRUMENTS.find(({ id }) => id === instrumentId).name;
}

test('the picker opens on the pad’s instrument, in its category', async ({ app }) => {
  await app.tap(/browse$/);
  await expect(app.getControl('Snare', 'tab')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getControl(/^Maple Snare 14/)).toBeInViewport();
});

test('the picker opens on the last instrument of a category, and scrolls to the first', async ({
  app,
  page,
}) => {
  const toms = INSTRUMENTS.filter(({ category }) => category === 'Tom');
  await app.module.panelSet('snare', 'instrumentId', toms.at(-1).id);
  await app.tap(/Tom · .* browse$/);
  await expect(app.getText(toms.at(-1).name)).toBeInViewport();

  await app.getText(toms.at(-1).name).hover();
  await page.mouse.wheel(0, -10_000);

  await expect(app.getText(toms[0].name)).toBeInViewport();
});

test('a tap loads and sounds an instrument, and the list stays open', async ({ app }) => {
  await app.tap(/browse$/);
  await app.tap('Kick', 'tab');
  await app.tap(/^Birch Kick 20/);

  await expect.poll(() => app.module.hits()).toMatchObject([{ padId: 'snare', isAudition: true }]);
  expect(await readInstrumentName(app)).toBe('Birch Kick 20"');
  await expect(app.getControl('Done')).toBeVisible();
});

test('search takes words in any order and case, across categories', async ({ app }) => {
  await app.tap(/browse$/);
  await app.getControl('Search instruments', 'textbox').pressSequentially('LOW cow', { delay: 60 });
  await app.tap(/^Rock Cowbell/);
  await expect.poll(() => readInstrumentName(app)).toBe('Rock Cowbell Low');
});

test('a favourite is still there after a restart', async ({ app }) => {
  await app.tap(/browse$/);
  await app.getControl('Search instruments', 'textbox').fill('oak snare 13');
  await expect(app.getControl('Favourite', 'checkbox')).toHaveCount(1);
  await app.tap('Favourite', 'checkbox');

  await app.openPad('Kick');
  await app.tap(/browse$/);
  await app.tap('Favourites', 'tab');

  await expect(app.getControl(/^Oak Snare 13/)).toBeVisible();
});

test('Recent lists the last instrument tried first', async ({ app }) => {
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 13/);
  await app.tap(/^Oak Snare 15/);
  await app.tap('Recent', 'tab');
  await expect(app.getControl(/^\w+ Snare 1/)).toHaveText([/Oak Snare 15/, /Oak Snare 13/]);
});

test('one tap returns to the instrument that the pad had', async ({ app }) => {
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 13/);
  await expect.poll(() => readInstrumentName(app)).toBe('Oak Snare 13"');
  await app.tap('Back to Maple Snare 14"');
  await expect.poll(() => readInstrumentName(app)).toBe('Maple Snare 14"');
});

test('the way back to the first instrument survives a rotation', async ({ app, page }) => {
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 13/);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.getText('Balance').waitFor();
  await expect(app.getControl('Back to Maple Snare 14"')).toBeVisible();
});

test('the pad’s level can be set from the picker', async ({ app }) => {
  await app.tap(/browse$/);
  await app.getControl('Done').waitFor();
  await app.typeValue('Level', '80');
  await expect.poll(() => app.readPad('snare')).toMatchObject({ level: 80 });
});

test('Next steps through the category and keeps the pad’s other settings', async ({ app }) => {
  await app.typeValue('Tune', '2');
  await app.tap('Next instrument');
  await expect.poll(() => readInstrumentName(app)).toBe('Maple Snare 15"');
  expect(await app.readPad('snare')).toMatchObject({ tune: 2 });
});

test('an instrument that the app does not know is shown as such', async ({ app }) => {
  await app.module.panelSet('snare', 'instrumentId', 9999);
  await expect(app.getText('Unknown instrument')).toBeVisible();
});
