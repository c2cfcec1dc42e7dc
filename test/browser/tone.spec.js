import fc from 'fast-check';
import { createEqResponse } from 'lugtone-mobile/src/utils/eqResponse.js';
import { expect, test } from './support/fixtures.js';

// Runs in the page.
function readBiquadGainsDb({ bands, frequencies }) {
  const context = new OfflineAudioContext(1, 1, 48000);
  const gainsDb = frequencies.map(() => 0);
  for (const { freqHz, gainDb, q } of bands) {
    const filter = new BiquadFilterNode(context, {
      type: 'peaking',
      frequency: freqHz,
      gain: gainDb,
      Q: q,
    });
    const magnitudes = new Float32Array(frequencies.length);
    filter.getFrequencyResponse(Float32Array.from(frequencies), magnitudes, magnitudes.slice());
    magnitudes.forEach((magnitude, index) => {
      gainsDb[index] += 20 * Math.log10(magnitude);
    });
  }
  return gainsDb;
}

test('the EQ curve is within 0.1 dB of Chromium’s biquad filters', async ({ page }) => {
  const toFrequency = (position) => Math.round(20 * 1000 ** (position / 200));
  const band = fc.record({
    freqHz: fc.nat(200).map(toFrequency),
    gainDb: fc.integer({ min: -30, max: 30 }).map((halfDb) => halfDb / 2),
    q: fc.integer({ min: 3, max: 100 }).map((tenths) => tenths / 10),
  });
  const settings = fc.sample(fc.tuple(band, band, band, band), { seed: 4, numRuns: 100 });
  const frequencies = Array.from({ length: 201 }, (_, position) => toFrequency(position));

  for (const bands of settings) {
    const expected = await page.evaluate(readBiquadGainsDb, { bands, frequencies });
    const actual = frequencies.map(createEqResponse(bands));
    const errorsDb = actual.map((gainDb, index) => Math.abs(gainDb - expected[index]));
    expect(Math.max(...errorsDb), JSON.stringify(bands)).toBeLessThan(0.1);
  }
});

test.describe('on the snare’s EQ', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPad('Snare');
    await app.tap('EQ', 'tab');
  });

  test('dragging a handle selects its band and sets frequency and gain', async ({ app, page }) => {
    await app.drag(page.getByTestId('eq-handle-lowMid'), 40, -44);
    await expect(app.getValueField('Low-mid gain')).toHaveValue('+10.0 dB');
    await expect.poll(async () => (await app.readPad('snare')).eq[1].gainDb).toBe(10);
    expect((await app.readPad('snare')).eq[1].freqHz).toBeGreaterThan(900);
  });

  test('a handle’s drag is one undo step', async ({ app, page }) => {
    await app.drag(page.getByTestId('eq-handle-low'), 40, 30);
    await expect.poll(() => app.module.kit()).toMatchObject({ dirty: true });
    await app.tap('Undo');
    await expect.poll(() => app.module.kit()).toMatchObject({ dirty: false });
  });

  test('a handle follows a typed value', async ({ app, page }) => {
    const handle = page.getByTestId('eq-handle-low');
    const { y: flatY } = await handle.boundingBox();
    await app.typeValue('Low gain', '10');
    await expect.poll(async () => (await handle.boundingBox()).y).toBeCloseTo(flatY - 44);
  });

  test('a starting point sets all four bands', async ({ app }) => {
    await app.tap('Starting points for EQ');
    await app.tap(/^Crack/);
    await expect
      .poll(async () => (await app.readPad('snare')).eq.map(({ gainDb }) => gainDb))
      .toEqual([2, -4, 5, 2]);
  });
});

test('a compressor starting point switches it on and bends its curve', async ({ app, page }) => {
  await app.openPad('Kick');
  await app.tap('Compressor', 'tab');
  await app.tap('Starting points for compressor');
  const curve = page.getByTestId('compressor-curve');
  const initialPath = await curve.getAttribute('d');

  await app.tap(/^Solid/);

  await expect.poll(() => app.readPad('kick')).toMatchObject({ comp: { on: true, ratio: 8 } });
  await expect(curve).not.toHaveAttribute('d', initialPath);
});
