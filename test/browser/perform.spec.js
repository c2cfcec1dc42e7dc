import { expect, test } from './support/fixtures.js';
import {
  createChartFile,
  createFile,
  createTrackFile,
  getDrawnPage,
  importFiles,
} from './support/library.js';
import { seedSetlist } from './support/records.js';
import { openSetlist, tapMenuItems } from './support/stage.js';

async function performSongs(app, files, songs) {
  await importFiles(app, ...files);
  await seedSetlist(app, 'Friday', songs);
  await openSetlist(app, 'Friday');
  await app.tap('Perform');
}

/** Song 2 has kit 2, 102 BPM and the chart "Chart 2". */
function performNumberedSongs(app, songCount) {
  const numbers = Array.from({ length: songCount }, (_, index) => index + 1);
  const files = numbers.map((number) => createChartFile(`Chart ${number}`));
  const songs = numbers.map((number) => ({
    title: `Song ${number}`,
    kitSlot: number,
    tempoBpm: 100 + number,
    chartTitles: [`Chart ${number}`],
  }));
  return performSongs(app, files, songs);
}

async function expectSongOnScreen(app, number) {
  await expect(app.getControl(`Song ${number}`, 'heading')).toBeVisible();
  await expect(app.getText(`${100 + number} BPM`)).toBeVisible();
  await expect(getDrawnPage(app, `Chart ${number}`, 1)).toBeVisible();
}

async function expectSongOnModule(app, number) {
  const click = { on: true, tempoBpm: 100 + number };
  await expect.poll(() => app.module.kit()).toMatchObject({ slot: number });
  await expect.poll(() => app.module.state()).toMatchObject({ click });
}

test('acceptance 7: Next changes the kit, the click tempo and the chart', async ({ app }) => {
  await app.openConnected();
  await performNumberedSongs(app, 2);
  await expectSongOnModule(app, 1);

  await app.tap('Next');

  await expectSongOnScreen(app, 2);
  await expectSongOnModule(app, 2);
});

test('acceptance 8: offline, Next changes chart and tempo and says that the kit is not loaded', async ({
  app,
}) => {
  await app.openOffline();
  await performNumberedSongs(app, 2);

  await app.tap('Next');

  await expectSongOnScreen(app, 2);
  await expect(app.getText(/Kit not loaded/)).toBeVisible();
});

test('after five quick taps on Next, everything belongs to the last song', async ({ app }) => {
  await app.openConnected();
  await performNumberedSongs(app, 7);

  await app.getControl('Next').click({ clickCount: 5 });

  await expectSongOnScreen(app, 6);
  await expectSongOnModule(app, 6);
});

test('a reconnect in mid-song offers Load kit', async ({ app }) => {
  await app.openConnected();
  await performNumberedSongs(app, 2);
  await expectSongOnModule(app, 1);
  await app.radio.drop();
  await app.tap('Next');
  await app.radio.restore();

  await app.tap('Load kit');

  await expectSongOnModule(app, 2);
});

// The count is null for a kit that was chosen before the first connection.
for (const kitResetCount of [0, null]) {
  test(`a reset kit loads with a notice if kitResetCount is ${kitResetCount}`, async ({ app }) => {
    await app.openConnected();
    await seedSetlist(app, 'Friday', [
      { title: 'Song 2', kitSlot: 2, kitResetCount, tempoBpm: 102 },
    ]);
    await app.tap('Kits', 'tab');
    await tapMenuItems(app, 'kit 2', 'Reset to factory', 'Reset');
    await openSetlist(app, 'Friday');

    await app.tap('Perform');

    await expect(app.getText(/was reset to factory/)).toBeVisible();
    await expectSongOnModule(app, 2);
  });
}

test('charts page into each other, past a damaged one', async ({ app }) => {
  await app.openOffline();
  await performSongs(
    app,
    [
      createChartFile('Intro'),
      createFile('Torn.pdf', '%PDF-1.4\n1 0 obj'),
      createChartFile('Coda'),
    ],
    [{ title: 'Medley', chartTitles: ['Intro', 'Torn', 'Coda'] }],
  );

  await app.drag(getDrawnPage(app, 'Intro', 1), -100);
  await expect(app.getText(/This chart is damaged/)).toBeVisible();
  await app.tap('Next page');
  await expect(getDrawnPage(app, 'Coda', 1)).toBeVisible();
});

test('the backing track plays until it is stopped', async ({ app }) => {
  await app.openOffline();
  await performSongs(app, [createTrackFile('Bass', 30)], [{ title: 'Alpha', trackTitle: 'Bass' }]);

  await app.tap('Play track');
  await expect(app.getText(/^0:(?!00)\d\d \/ 0:30$/)).toBeVisible();
  await app.tap('Stop track');
  await expect(app.getText('0:00 / 0:30')).toBeVisible();
});
