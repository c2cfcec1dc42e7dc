import { expect, test } from './support/fixtures.js';
import { seedSessions } from './support/trainingSessions.js';

/** Generous for a countdown and 10 s of playing. */
const RUN_TIMEOUT_MS = 30_000;

async function openExercise(app, name, options) {
  await app.openConnected(options);
  await app.tap('Training');
  await app.tap(new RegExp(`^${name}`));
}

async function startTempoCheck(app, offsetMs) {
  await app.typeValue('Tempo', '100');
  await app.typeValue('Duration', '10');
  await app.module.playAlong({ padId: 'snare', offsetMs });
  await app.tap('Start');
}

function pollClick(app) {
  return expect.poll(async () => (await app.module.state()).click);
}

test('acceptance 11: hits 10 ms late at 100 BPM score 80, and the run is in the history', async ({
  app,
}) => {
  await openExercise(app, 'Tempo check');

  await startTempoCheck(app, 10);

  await expect(app.getText('80')).toBeVisible({ timeout: RUN_TIMEOUT_MS });
  for (const statistic of ['Beats: 17', 'Hits: 17', 'Misses: 0', 'Mean offset: 10 ms late']) {
    await expect(app.getControl(statistic, 'group')).toBeVisible();
  }
  await expect(app.getControl('Accuracy graph', 'img').locator('circle')).toHaveCount(17);

  const historyRow = app.getControl(/^Score 80, Tempo check, .* 100 BPM · 0:10$/);
  await app.tap('Done');
  await expect(historyRow).toBeVisible();
  await app.openOffline();
  await app.tap('Training');
  await expect(historyRow).toBeVisible();
});

test('the score is also 80 on the poor link with jitter and repeated packets', async ({ app }) => {
  await openExercise(app, 'Tempo check', { link: 'poor' });
  await app.radio.setFaults({ delayRate: 0.7, maxDelayMs: 200, duplicateRate: 0.5 });

  await startTempoCheck(app, 10);

  await expect(app.getText('80')).toBeVisible({ timeout: RUN_TIMEOUT_MS });
});

test('a result that cannot be stored is shown, and can be saved again', async ({ app, page }) => {
  await page.clock.install();
  await openExercise(app, 'Tempo check');
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Disk full');
    };
  });

  await startTempoCheck(app, 20);
  await app.getText('20 ms late').waitFor();
  await page.clock.fastForward(10_000);

  await expect(app.getText('60')).toBeVisible();
  await expect(app.getText('This run could not be saved.')).toBeVisible();
  await setItem.evaluate((original) => {
    Storage.prototype.setItem = original;
  });
  await app.tap('Save again');
  await app.tap('Done');
  await expect(app.getControl(/^Score 60/)).toBeVisible();
});

test('tempo and duration are clamped to their ranges', async ({ app }) => {
  await openExercise(app, 'Tempo check');
  await app.typeValue('Tempo', '999 bpm');
  await app.typeValue('Duration', '3');
  await expect(app.getValueField('Tempo')).toHaveValue('300 BPM');
  await expect(app.getValueField('Duration')).toHaveValue('10 s');
});

test('an exercise needs at least one pad', async ({ app }) => {
  await openExercise(app, 'Tempo check');
  await app.tap('Clear');
  await expect(app.getText('Choose at least one pad.')).toBeVisible();
  await expect(app.getControl('Start')).toBeDisabled();
  await app.tap('Snare', 'checkbox');
  await expect(app.getControl('Start')).toBeEnabled();
});

test('a silent bar of Gap click hides the beat and still judges hits', async ({ app }) => {
  await openExercise(app, 'Gap click');
  await app.typeValue('Tempo', '240');
  await app.typeValue('Bars with click', '1');
  await app.typeValue('Silent bars', '16');
  await app.tap('Start');
  await app.getText('Silent bar: keep going').waitFor();

  await app.module.playAlong({ padId: 'kick', offsetMs: -25 });

  await expect(app.getText('25 ms early')).toBeVisible();
  await expect(app.getControl('No click', 'img')).toBeVisible();
});

test('Dynamics says that a hit above the band is loud', async ({ app }) => {
  await openExercise(app, 'Dynamics');
  await app.module.playAlong({ padId: 'snare', velocity: 91 });
  await app.tap('Start');
  await expect(app.getText('Loud')).toBeVisible();
  await expect(app.getText('Velocity 91, target 60 to 90')).toBeVisible();
});

test('leaving a running exercise stops the click', async ({ app }) => {
  await openExercise(app, 'Speed builder');
  await app.tap('Start');
  await pollClick(app).toMatchObject({ on: true });
  await app.tap('Back');
  await pollClick(app).toMatchObject({ on: false });
});

test('the screen stays awake only during a run', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount += 1;
      return { release: () => (window.wakeLockCount -= 1) };
    };
  });
  const readLockCount = () => page.evaluate(() => window.wakeLockCount);
  await openExercise(app, 'Tempo check');

  await app.tap('Start');
  await expect.poll(readLockCount).toBe(1);
  await app.tap('Stop');
  await expect.poll(readLockCount).toBe(0);
});

test('a dropped link ends the run and says why', async ({ app }) => {
  await openExercise(app, 'Tempo check');
  await app.tap('Start');
  await app.radio.drop();
  await expect(app.getText('The run stopped when the connection dropped.')).toBeVisible();
  await expect(app.getText('Runs under 10 s are not saved.')).toBeVisible();
  await expect(app.getControl('Play again')).toBeDisabled();
});

test('offline, a past run is listed under its date and opens with its graph', async ({ app }) => {
  await seedSessions(app.page, 4);
  await app.openOffline();
  await app.tap('Training');
  await expect(app.getControl(/2026$/, 'heading')).toHaveText(['Mar 14, 2026', 'Mar 13, 2026']);
  await app.tap(/^Score 97, Gap click/);
  await expect(app.getControl('Accuracy graph', 'img').locator('circle')).toHaveCount(60);
});
