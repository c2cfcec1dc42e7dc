import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createWav } from 'lugtone-dev/samples/createWav.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import {
  createPickedFile,
  createSetlist,
  createSong,
  createTrackLoader,
} from '../support/stage.js';

let simulation;
let app;
let loader;
let song;

beforeEach(async () => {
  loader = createTrackLoader();
  simulation = new Simulation({ device: { loadTrack: loader.loadTrack } });
  app = await simulation.startApp();
  const { id } = await app.importer.importFile(createPickedFile('Bass.wav', createWav(1)));
  song = createSong({ trackId: id });
});

const getLastTrack = () => loader.tracks.at(-1);
const isPlaying = () => app.trackPlayer.store.getState().isPlaying;

test('a track plays at the volume of its song', async () => {
  await app.trackPlayer.play({ ...song, trackVolume: 127 });
  assert.equal(getLastTrack().playback.volume, 1);
});

test('a track that is stopped while it loads never sounds', async () => {
  const playing = app.trackPlayer.play(song);
  app.trackPlayer.stop();
  await playing;
  assert.deepEqual([getLastTrack().playback, getLastTrack().isReleased], [null, true]);
});

test('a track that ends or is interrupted is released, so that it cannot resume', async () => {
  await app.trackPlayer.play(song);
  getLastTrack().playback.onEnd();
  assert.deepEqual([isPlaying(), getLastTrack().isReleased], [false, true]);
});

test('Next stops the track and starts no other', async () => {
  app.performSession.start(await createSetlist(app, [song, { trackId: song.trackId }]), 0);
  await app.trackPlayer.play(song);
  app.performSession.moveBy(1);
  await simulation.clock.advance(1000);
  assert.deepEqual([isPlaying(), getLastTrack().isReleased], [false, true]);
});

test('leaving Perform stops the track', async () => {
  app.performSession.start(await createSetlist(app, [song]), 0);
  await app.trackPlayer.play(song);
  app.performSession.end();
  assert.equal(getLastTrack().isReleased, true);
});

test('a missing file gives a notice', async () => {
  simulation.blobs.clear();
  await app.trackPlayer.play(song);
  assert.deepEqual([isPlaying(), simulation.getNotice().code], [false, 'trackMissing']);
});

test('a damaged file gives a notice', async () => {
  app.device.loadTrack = () => Promise.reject(new Error('Source error'));
  await app.trackPlayer.play(song);
  assert.deepEqual([isPlaying(), simulation.getNotice().code], [false, 'trackFailed']);
});
