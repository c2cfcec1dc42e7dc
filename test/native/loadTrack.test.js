import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { loadTrack } from 'lugtone-mobile/src/device/loadTrack.js';

const URI = 'file:///media/bass.mp3';

const getPlayer = () => createAudioPlayer.mock.results.at(-1).value;
const emitStatus = (status) => getPlayer().emit('playbackStatusUpdate', status);

async function loadWithStatus(status) {
  const loading = loadTrack(URI);
  await jest.advanceTimersByTimeAsync(0);
  emitStatus(status);
  return loading;
}

async function startPlayback() {
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
  const track = await loadWithStatus({ isLoaded: true });
  track.play({ title: 'Night Bus', volume: 0.5, ...listeners });
  return { track, ...listeners };
}

beforeEach(() => jest.useFakeTimers());

test('a loaded track has the duration of the player', async () => {
  await expect(loadWithStatus({ isLoaded: true })).resolves.toMatchObject({ durationSec: 185 });
});

test('a file that cannot be decoded rejects, and frees the player', async () => {
  await expect(loadWithStatus({ error: 'Source error' })).rejects.toThrow('Source error');
  expect(getPlayer().release).toHaveBeenCalled();
});

test('a file that never loads times out', async () => {
  const assertion = expect(loadTrack(URI)).rejects.toThrow('did not load');
  await jest.advanceTimersByTimeAsync(10_000);
  await assertion;
});

test('a track plays at the given volume', async () => {
  await startPlayback();
  expect(getPlayer().volume).toBe(0.5);
  expect(getPlayer().play).toHaveBeenCalled();
});

test('playback is set up to go on in silent mode and in the background', async () => {
  await startPlayback();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  expect(getPlayer().setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Night Bus' });
});

test('a paused status from before the start does not end playback', async () => {
  const { onEnd } = await startPlayback();
  emitStatus({ timeControlStatus: 'paused' });
  expect(onEnd).not.toHaveBeenCalled();
});

test('a pause by the system ends playback', async () => {
  const { onEnd } = await startPlayback();
  emitStatus({ timeControlStatus: 'playing' });
  emitStatus({ timeControlStatus: 'paused' });
  expect(onEnd).toHaveBeenCalledWith();
});

test('a released track reports nothing more', async () => {
  const { track, onProgress } = await startPlayback();
  track.release();
  emitStatus({ timeControlStatus: 'playing', currentTime: 1 });
  expect(onProgress).not.toHaveBeenCalled();
});
