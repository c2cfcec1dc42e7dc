import { Buffer } from 'node:buffer';
import { createPdf } from 'lugtone-dev/samples/createPdf.js';
import { createWav } from 'lugtone-dev/samples/createWav.js';

/** A file for `importFiles`. Its MIME type says nothing, as on many phones. */
export function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function createChartFile(title, pageCount) {
  return createFile(`${title}.pdf`, createPdf(title, pageCount));
}

export function createTrackFile(title, durationSec) {
  return createFile(`${title}.wav`, createWav(durationSec));
}

/** Taps Import and picks `files`, which come from `createFile` or are paths. */
export async function pickFiles(app, ...files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Import')]);
  await app.getControl('Importing…').waitFor();
  await chooser.setFiles(files);
}

/** Opens the Library tab, picks `files` and waits for the import. */
export async function importFiles(app, ...files) {
  await app.tap('Library', 'tab');
  await pickFiles(app, ...files);
  await app.getControl('Import').waitFor();
}

/** Taps a chart in the Library, and waits until a page is drawn. */
export async function openChart(app, title) {
  await app.getText(title).click();
  await app.page.locator('canvas').waitFor();
}

/** The drawn page of a chart from `createChartFile`. */
export function getDrawnPage(app, title, pageNumber) {
  return app.getControl(`${title} ${pageNumber}`, 'img');
}
