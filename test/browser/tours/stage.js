import { createLockedPdf } from 'lugtone-dev/samples/createPdf.js';
import {
  createChartFile,
  createFile,
  createTrackFile,
  getDrawnPage,
  importFiles,
  openChart,
} from '../support/library.js';
import { seedSetlist } from '../support/records.js';
import { openSetlist, tapMenuItems } from '../support/stage.js';

const LONG_NAME = 'Saturday at the Old Corn Exchange, second set with the horn section';
const LONG_TITLE =
  'The Ballad of the Drummer Who Missed the Last Train Home (extended live version)';

// prettier-ignore
const SONGS = [
  { title: 'Night Bus', kitSlot: 12, chartTitles: ['Groove'], trackTitle: LONG_TITLE, notes: 'Count in four.' },
  { title: LONG_TITLE, kitSlot: 5, tempoBpm: 288, timeSig: '12/8', chartTitles: ['Locked', 'Groove'], notes: 'Watch the singer for the stop. '.repeat(12).trim() },
  { title: 'Encore', tempoBpm: 84, timeSig: '3/4', clickOn: false, notes: 'Brushes until the bridge.' },
];

export async function visitScreens(app, inspect) {
  await visitEmptyScreens(app, inspect);
  await visitLibrary(app, inspect);
  await seedSetlist(app, LONG_NAME, SONGS);
  await app.openConnected();
  await visitSetlist(app, inspect);
  await visitPerform(app, inspect);
}

async function visitEmptyScreens(app, inspect) {
  await app.openOffline();
  await app.tap('Library', 'tab');
  await inspect('empty library');
  await app.tap('On Stage', 'tab');
  await inspect('no setlists');
  await app.tap('New setlist');
  await app.getControl('Setlist name', 'textbox').fill('Friday');
  await app.tap('Create');
  await inspect('empty setlist');
  await app.tap('Back');
}

async function visitLibrary(app, inspect) {
  await importFiles(
    app,
    createChartFile('Groove', 3),
    createFile('Locked.pdf', createLockedPdf()),
    createTrackFile(LONG_TITLE, 5),
    createFile('Lyrics.docx', 'PK'),
  );
  await inspect('library');
  await openChart(app, 'Groove');
  await inspect('chart');
  await app.tap('Back');
}

async function visitSetlist(app, inspect) {
  await app.tap('On Stage', 'tab');
  await tapMenuItems(app, LONG_NAME, 'Duplicate');
  await inspect('setlists');
  await openSetlist(app, LONG_NAME);
  await inspect('setlist');
  await app.tap(/^1\. Night Bus/);
  await inspect('song editor');
  await app.tap(/Choose kit/);
  await inspect('kit dialog');
  await app.tap('Cancel');
  await app.tap('Add chart');
  await inspect('chart dialog');
  await app.tap('Cancel');
  await app.tap('Back');
}

async function visitPerform(app, inspect) {
  await app.tap('Perform');
  await getDrawnPage(app, 'Groove', 1).waitFor();
  await inspect('perform');
  await app.tap('Next');
  await app.tap('Next');
  await inspect('perform without a chart');
  await app.radio.drop();
  await app.tap('Previous');
  await app.getControl('Enter password').waitFor();
  await inspect('perform offline');
}
