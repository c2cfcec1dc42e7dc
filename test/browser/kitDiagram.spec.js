import { expect, test } from './support/fixtures.js';
import { recordPeak } from './support/recordPeak.js';

/** Longer than a lone strike takes to select its pad. */
const SELECTION_DELAY_MS = 900;

test.use({ viewport: { width: 1180, height: 820 } });
test.beforeEach(({ app }) => app.openPad('Snare'));

async function strikeRideAndWait(app) {
  await app.module.strike('ride', 100);
  await app.page.waitForTimeout(SELECTION_DELAY_MS);
}

test('a struck pad glows by its velocity', async ({ app, page }) => {
  const getKickPeak = await recordPeak(page.getByTestId('halo-kick'), 'opacity');
  const getRidePeak = await recordPeak(page.getByTestId('halo-ride'), 'opacity');

  await app.module.strike('kick', 30);
  await app.module.strike('ride', 127);

  await expect.poll(getKickPeak).toBeGreaterThan(0);
  await expect.poll(getRidePeak).toBeGreaterThan(2 * (await getKickPeak()));
});

test('a lone strike selects the pad that the next edit goes to', async ({ app }) => {
  await app.module.strike('tom2', 100);
  await app.getControl('Tom 2', 'heading').waitFor();
  await app.tap('Increase Tune');
  await expect.poll(() => app.module.changes()).toMatchObject([{ padId: 'tom2', field: 'tune' }]);
});

test('tapping a drawn pad sounds it on the module', async ({ app }) => {
  await app.tap('Play Crash');
  await expect.poll(() => app.module.hits()).toMatchObject([{ padId: 'crash', isAudition: true }]);
});

const HOLDS = {
  'with the switch off': (app) => app.tap('Strike a pad to select it', 'switch'),
  'while a slider is touched': (app) => app.beginDrag(app.getControl('Tune', 'slider'), 20),
  'while a value is typed': (app) => app.getValueField('Decay').fill('4'),
};

for (const [condition, beginHold] of Object.entries(HOLDS)) {
  test(`a strike selects nothing ${condition}`, async ({ app }) => {
    await beginHold(app);
    await strikeRideAndWait(app);
    await expect(app.getControl('Snare', 'heading')).toBeVisible();
  });
}

test('a strike selects nothing while the picker is open', async ({ app }) => {
  await app.tap(/browse$/);
  await app.getControl('Done').waitFor();
  await strikeRideAndWait(app);
  await app.tap('Done');
  await expect(app.getControl('Snare', 'heading')).toBeVisible();
});
