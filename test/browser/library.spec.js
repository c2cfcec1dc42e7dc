import { createLockedPdf } from 'lugtone-dev/samples/createPdf.js';
import { expect, test } from './support/fixtures.js';
import {
  createChartFile,
  createFile,
  createTrackFile,
  getDrawnPage,
  importFiles,
  openChart,
} from './support/library.js';

test.beforeEach(({ app }) => app.openOffline());

test('acceptance 5: an imported PDF is listed, and reopens at the last page read', async ({
  app,
}) => {
  await app.tap('Library');
  await expect(app.getText('Import a chart or track')).toBeVisible();
  await importFiles(app, createChartFile('Groove', 3));
  await openChart(app, 'Groove');
  await app.tap('Next page');
  await app.tap('Next page');
  await app.tap('Back');

  await openChart(app, 'Groove');

  await expect(app.getText('Page 3 of 3')).toBeVisible();
  await expect(getDrawnPage(app, 'Groove', 3)).toBeVisible();
});

test('acceptance 6: a .docx file is rejected with a message', async ({ app }) => {
  await importFiles(app, createFile('Lyrics.docx', 'PK\x03\x04'));
  await expect(app.getText(/“Lyrics.docx” is not a supported type/)).toBeVisible();
  await expect(app.getText('Import a chart or track')).toBeVisible();
});

test('swipes and tap zones turn pages', async ({ app, page }) => {
  await importFiles(app, createChartFile('Groove', 3));
  await openChart(app, 'Groove');

  await app.drag(getDrawnPage(app, 'Groove', 1), -120);
  await expect(getDrawnPage(app, 'Groove', 2)).toBeVisible();
  await page.mouse.click(360, 400);
  await app.drag(getDrawnPage(app, 'Groove', 3), 120);
  await expect(getDrawnPage(app, 'Groove', 2)).toBeVisible();
  await page.mouse.click(30, 400);
  await expect(getDrawnPage(app, 'Groove', 1)).toBeVisible();
});

test('a locked PDF opens with its password only', async ({ app }) => {
  async function enterPassword(password) {
    await app.tap('Enter password');
    await app.getControl('Password', 'textbox').fill(password);
    await app.tap('Unlock');
  }
  await importFiles(app, createFile('Locked.pdf', createLockedPdf()));
  await app.tap(/^Locked/);

  await enterPassword('flam');
  await expect(app.getText('That password did not open this chart.')).toBeVisible();
  await enterPassword('paradiddle');
  await expect(app.getText('Page 1 of 1')).toBeVisible();
});

test('a track keeps its size and duration under a new title', async ({ app }) => {
  await importFiles(app, createTrackFile('Bass', 3));
  await app.tap('More for Bass');
  await app.tap('Rename');
  await app.getControl('Title', 'textbox').fill('夜に駆ける 🥁');
  await app.tap('Rename');
  await expect(app.getControl('夜に駆ける 🥁 WAV · 24 KB · 0:03')).toBeVisible();
});
