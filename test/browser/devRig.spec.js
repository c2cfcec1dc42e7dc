import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 1440, height: 900 } });

test('a pad struck on the panel sounds at the pitch that the app tuned it to', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { exponentialRampToValueAtTime } = AudioParam.prototype;
    window.rampTargets = [];
    AudioParam.prototype.exponentialRampToValueAtTime = function recordRamp(value, time) {
      window.rampTargets.push(value);
      return exponentialRampToValueAtTime.call(this, value, time);
    };
  });
  await app.openPad('Snare', { panel: 'on' });
  await app.typeValue('Tune', '12');
  await expect(app.getText('Snare tune 12')).toBeVisible();

  await app.tap('Strike Snare');

  expect(await page.evaluate(() => window.rampTargets)).toContain(392);
});
