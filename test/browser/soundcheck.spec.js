import { expect, test } from './support/fixtures.js';

test('a soundcheck takes at most 12 taps from Home', async ({ app }) => {
  await app.openConnected();
  const factorySnare = await app.readPad('snare');
  app.tapCount = 0;

  await app.tap('Edit kit');
  await app.tap(/^Snare/);
  await app.tap(/browse$/);
  await app.tap(/^Oak Snare 14/);
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Tune toms');
  await expect(app.getControl('Fourths', 'tab')).toHaveAttribute('aria-selected', 'true');
  await app.tap('Apply and play');
  await app.tap('Compare');
  await expect.poll(() => app.module.kit()).toMatchObject({ dirty: false });
  await app.tap('Save');
  await app.getText('Saved').waitFor();

  const [, snare, ...toms] = (await app.module.slot(12)).pads.slice(0, 5);
  expect(snare.instrumentId).not.toBe(factorySnare.instrumentId);
  // From C#3, A#2 and D2 to C3, G2 and D2.
  expect(toms.map(({ tune }) => tune)).toEqual([-1, -3, 0]);
  expect(app.tapCount).toBeLessThanOrEqual(12);
});
