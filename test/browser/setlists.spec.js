import { expect, test } from './support/fixtures.js';
import {
  createChartFile,
  createFile,
  createTrackFile,
  getDrawnPage,
  importFiles,
  pickFiles,
} from './support/library.js';
import { readRecords, seedSetlist } from './support/records.js';
import { getSongRows, openSetlist, tapMenuItems } from './support/stage.js';

async function openThreeSongs(app) {
  await app.openOffline();
  await seedSetlist(app, 'Friday', [{ title: 'Alpha' }, { title: 'Bravo' }, { title: 'Charlie' }]);
  await openSetlist(app, 'Friday');
}

/** Drops only once the target row has moved aside, since the list follows a drag frame by frame. */
async function dragSongDown(app, title, targetTitle) {
  const getTop = async (name) => (await app.getControl(`Drag ${name}`).boundingBox()).y;
  const targetTop = await getTop(targetTitle);
  await app.beginDrag(app.getControl(`Drag ${title}`), 0, targetTop - (await getTop(title)));
  await expect.poll(() => getTop(targetTitle)).toBeLessThan(targetTop);
  await app.page.mouse.up();
}

test('a song built in the editor survives a reload, with its files', async ({ app }) => {
  await app.openConnected();
  await importFiles(
    app,
    createChartFile('Coda'),
    createChartFile('Intro'),
    createTrackFile('Bass', 2),
  );
  await app.tap('On Stage', 'tab');
  await app.tap('New setlist');
  await app.getControl('Setlist name', 'textbox').fill('Friday');
  await app.tap('Create');
  await app.tap('Add song');
  await app.getControl('Title', 'textbox').fill('Группа крови');
  await app.getControl('Notes', 'textbox').fill('Ride on the chorus');
  await app.tap(/Choose kit/);
  await app.tap(/^002 Classic Maple/);
  await app.tap('6/8', 'radio');
  for (const label of ['Add chart', 'Coda', 'Add chart', 'Intro', 'Move Intro up'])
    await app.tap(label);
  await app.tap('Choose track');
  await app.tap('Bass');
  await app.getValueField('Tempo').fill('96 bpm');
  await app.tap('Save');
  await getSongRows(app).waitFor();

  await app.openOffline();
  await openSetlist(app, 'Friday');
  await app.tap('Perform');

  const expectedTexts = [
    'Группа крови',
    '1 of 1 · 002 Classic Maple',
    '96 BPM',
    '6/8',
    'Ride on the chorus',
    '0:00 / 0:02',
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
  await expect(getDrawnPage(app, 'Intro', 1)).toBeVisible();
});

test.describe('in a song’s chart dialog', () => {
  test.beforeEach(async ({ app }) => {
    await openThreeSongs(app);
    await app.tap(/^1\. Alpha/);
    await app.tap('Add chart');
  });

  test('an imported chart is added to the song', async ({ app }) => {
    await pickFiles(app, createChartFile('Coda'));
    await expect(app.getControl('Remove Coda')).toBeVisible();
  });

  test('a refused file gets its message', async ({ app, page }) => {
    await pickFiles(app, createFile('Lyrics.docx', 'PK'));
    await expect(page.getByRole('dialog')).toContainText('is not a supported type');
  });
});

test('saving an unchanged song writes nothing', async ({ app }) => {
  await openThreeSongs(app);
  const songs = await readRecords(app, 'songs');

  await app.tap(/^1\. Alpha/);
  await app.tap('Save');

  await expect(getSongRows(app)).toHaveCount(3);
  expect(await readRecords(app, 'songs')).toEqual(expect.arrayContaining(songs));
});

test('songs are reordered by a drag and by the menu', async ({ app }) => {
  await openThreeSongs(app);

  await dragSongDown(app, 'Alpha', 'Charlie');
  await expect(getSongRows(app)).toHaveText(['1. Bravo', '2. Charlie', '3. Alpha']);

  await tapMenuItems(app, 'Charlie', 'Move up');
  await expect(getSongRows(app)).toHaveText(['1. Charlie', '2. Bravo', '3. Alpha']);
});

test('a drag lands where it is dropped in a scrolled list', async ({ app, page }) => {
  const songs = Array.from({ length: 40 }, (_, index) => ({ title: `Song ${index + 1}` }));
  await app.openOffline();
  await seedSetlist(app, 'Friday', songs);
  await openSetlist(app, 'Friday');
  await app.getText('2. Song 2').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.getText('40. Song 40')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await dragSongDown(app, 'Song 35', 'Song 37');

  await expect(app.getText('37. Song 35')).toBeVisible();
});

test('the song editor asks before typed text is lost', async ({ app }) => {
  await openThreeSongs(app);
  await app.tap(/^2\. Bravo/);
  await app.getControl('Title', 'textbox').fill('Encore');

  await app.tap('Back');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap('Save');

  await expect(getSongRows(app)).toHaveText(['1. Alpha', '2. Encore', '3. Charlie']);
});

test('acceptance 12: deleting a chart warns of its 2 songs, and both lose it', async ({ app }) => {
  await app.openOffline();
  await importFiles(app, createChartFile('Groove'));
  await seedSetlist(app, 'Friday', [
    { title: 'Alpha', chartTitles: ['Groove'] },
    { title: 'Bravo', chartTitles: ['Groove'] },
    { title: 'Charlie' },
  ]);

  await app.tap('Library', 'tab');
  await tapMenuItems(app, 'Groove', 'Delete');
  await expect(app.getText(/2 songs will lose it/)).toBeVisible();
  await app.tap('Delete');

  await openSetlist(app, 'Friday');
  for (const row of [/^1\. Alpha/, /^2\. Bravo/]) {
    await app.tap(row);
    await expect(app.getText('No charts yet.')).toBeVisible();
    await app.tap('Back');
  }
});
