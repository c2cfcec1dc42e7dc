import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { getResumeIndex } from 'lugtone-mobile/src/utils/setlists.js';
import { interceptPackets } from '../support/recorders.js';
import { createSetlist } from '../support/stage.js';

const SONGS = [1, 2, 3, 4, 5, 6].map((number) => ({ kitSlot: number, tempoBpm: 100 + number }));
const SETTLE_MS = 20_000;

let simulation;
let packets;
let app;

beforeEach(async () => {
  simulation = new Simulation();
  packets = await interceptPackets(simulation);
  app = simulation.app;
});

async function performSongs(songs) {
  app.performSession.start(await createSetlist(app, songs), 0);
  await simulation.clock.advance(SETTLE_MS);
}

async function moveBy(offset) {
  app.performSession.moveBy(offset);
  await simulation.clock.advance(SETTLE_MS);
}

async function setInRange(isInRange) {
  simulation.radio.setInRange(isInRange);
  await simulation.clock.advanceUntil(() => app.link.isReady === isInRange);
  await simulation.clock.advance(1000);
}

function getModuleState() {
  const { flash, click } = simulation.module;
  return { slot: flash.activeSlot, isClickOn: click.isOn, tempoBpm: click.tempoBpm };
}

const getSession = () => app.performSession.store.getState();
const getBeatIndex = () => app.songClick.store.getState().beatIndex;

test('Next loads the kit and the click of the next song', async () => {
  await performSongs(SONGS);
  await moveBy(1);
  assert.deepEqual(getModuleState(), { slot: 2, isClickOn: true, tempoBpm: 102 });
});

test('the click has the time signature and volume of the song', async () => {
  await performSongs([{ timeSig: '7/8', clickVolume: 40 }]);
  const [{ beatsPerBar, volume }] = packets.getSent('startClick');
  assert.deepEqual({ beatsPerBar, volume }, { beatsPerBar: 7, volume: 40 });
});

test('a song with the click off stops the click and still sets the tempo', async () => {
  await performSongs([SONGS[0], { ...SONGS[1], clickOn: false }]);
  await moveBy(1);
  assert.deepEqual(getModuleState(), { slot: 2, isClickOn: false, tempoBpm: 102 });
});

test('a song without a kit keeps the current one', async () => {
  await performSongs([SONGS[0], { kitSlot: null, tempoBpm: 90 }]);
  await moveBy(1);
  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: true, tempoBpm: 90 });
});

test('Next and Previous do not wrap', async () => {
  await performSongs(SONGS.slice(0, 2));
  await moveBy(-1);
  assert.equal(getSession().songIndex, 0);
  await moveBy(1);
  await moveBy(1);
  assert.equal(getSession().songIndex, 1);
});

test('five quick taps end on the last song, also on an unreliable link', async () => {
  await performSongs(SONGS);
  simulation.radio.setFaults({ lossRate: 0.1, duplicateRate: 0.2, delayRate: 0.3 });
  for (let tapCount = 0; tapCount < 5; tapCount++) {
    app.performSession.moveBy(1);
    await simulation.clock.advance(20);
  }
  await simulation.clock.advance(SETTLE_MS);

  assert.deepEqual(getModuleState(), { slot: 6, isClickOn: true, tempoBpm: 106 });
  assert.equal(getSession().loadStatus, 'loaded');
});

test('Next keeps unsaved kit edits as a draft', async () => {
  await performSongs(SONGS);
  simulation.module.setValueOnPanel('snare.tune', 4);
  await simulation.clock.advance(100);
  await moveBy(1);
  await moveBy(-1);
  assert.deepEqual(simulation.getKit().lostEdits, { 'snare.tune': 4 });
});

test('the click can be stopped and started', async () => {
  await performSongs(SONGS);
  await simulation.clock.waitFor(app.performSession.toggleClick());
  assert.equal(getModuleState().isClickOn, false);
  await simulation.clock.waitFor(app.performSession.toggleClick());
  assert.equal(getModuleState().isClickOn, true);
});

test('leaving stops the click and the visual beat', async () => {
  await performSongs(SONGS);
  app.performSession.end();
  await simulation.clock.advance(SETTLE_MS);
  assert.deepEqual([getModuleState().isClickOn, getBeatIndex()], [false, null]);
});

test('leaving gives a notice if the module does not confirm that the click stopped', async () => {
  await performSongs(SONGS);
  simulation.radio.setFaults({ isSilent: true });
  app.performSession.end();
  await simulation.clock.advanceUntil(() => simulation.getNotice() !== null);
  assert.equal(simulation.getNotice().code, 'timeout');
});

test('a silent module leaves the song marked as not loaded', async () => {
  await performSongs(SONGS);
  simulation.radio.setFaults({ isSilent: true });
  await moveBy(1);
  assert.equal(getSession().loadStatus, 'notLoaded');
});

test('offline, the visual beat keeps the tempo', async () => {
  await setInRange(false);
  await performSongs([{ tempoBpm: 150 }]);
  assert.equal(getBeatIndex(), SETTLE_MS / 400);
});

test('a reconnect leaves the click of the current song running', async () => {
  await performSongs(SONGS);
  await setInRange(false);
  await setInRange(true);
  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: true, tempoBpm: 101 });
  assert.equal(getSession().loadStatus, 'interrupted');
});

test('a reconnect stops the click of an earlier song, and switches no kit', async () => {
  await performSongs(SONGS);
  await setInRange(false);
  await moveBy(1);
  await setInRange(true);
  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: false, tempoBpm: 102 });
});

test('Load kit sends the song that was chosen offline', async () => {
  await setInRange(false);
  await performSongs(SONGS);
  await setInRange(true);
  await simulation.clock.waitFor(app.performSession.reloadSong());
  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: true, tempoBpm: 101 });
});

test('a click that was running when Perform was left offline stops on reconnect', async () => {
  await performSongs(SONGS);
  await setInRange(false);
  app.performSession.end();
  await setInRange(true);
  assert.equal(getModuleState().isClickOn, false);
});

test('Load kit does not restart a click that played on through a drop', async () => {
  await performSongs(SONGS);
  await setInRange(false);
  await setInRange(true);
  await simulation.clock.waitFor(app.performSession.reloadSong());
  assert.equal(packets.getSent('startClick').length, 1);
});

test('Load kit starts the click again after a power cut', async () => {
  await performSongs(SONGS);
  simulation.module.powerCycle();
  await simulation.clock.advance(SETTLE_MS);
  await simulation.clock.waitFor(app.performSession.reloadSong());
  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: true, tempoBpm: 101 });
});

test('a reconnect leaves the click of the current song if only its result was lost', async () => {
  await performSongs(SONGS);
  packets.holdIncoming('result', 'beat');
  await moveBy(1);
  await setInRange(false);
  packets.holdIncoming();
  await setInRange(true);
  assert.deepEqual(getModuleState(), { slot: 2, isClickOn: true, tempoBpm: 102 });
});

test('a reconnect stops the click of an earlier song with the same tempo', async () => {
  await performSongs([{ timeSig: '4/4' }, { timeSig: '7/8' }]);
  await setInRange(false);
  await moveBy(1);
  await setInRange(true);
  assert.equal(getModuleState().isClickOn, false);
});

test('a stop that timed out is repeated once the module is heard again', async () => {
  await performSongs(SONGS);
  simulation.radio.setFaults({ isSilent: true });
  await simulation.clock.waitFor(app.performSession.toggleClick());
  simulation.radio.setFaults({ isSilent: false });
  await simulation.clock.advance(1000);
  assert.equal(getModuleState().isClickOn, false);
});

test('an unconfirmed stop of an exercise does not stop the song on reconnect', async () => {
  const setlist = await createSetlist(app, SONGS);
  app.training.startExercise('tempoCheck', {});
  await simulation.clock.advance(1000);
  packets.holdIncoming('result');
  app.training.stopExercise();
  await simulation.clock.advance(100);
  packets.holdIncoming();
  app.performSession.start(setlist, 0);
  await simulation.clock.advance(500);

  await setInRange(false);
  await setInRange(true);

  assert.deepEqual(getModuleState(), { slot: 1, isClickOn: true, tempoBpm: 101 });
});

test('another kit chosen on the panel marks the song as not loaded', async () => {
  await performSongs(SONGS);
  simulation.module.selectKitOnPanel(40);
  await simulation.clock.advance(1000);
  assert.equal(getSession().loadStatus, 'notLoaded');
});

test('the position survives a restart', async () => {
  await performSongs(SONGS);
  await moveBy(1);
  const { setlist, songs } = getSession();
  const { preferences } = await simulation.startApp();
  assert.equal(getResumeIndex(preferences.store.getState().stagePosition, setlist.id, songs), 1);
});
