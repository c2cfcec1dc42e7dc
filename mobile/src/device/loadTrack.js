import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const STATUS_EVENT = 'playbackStatusUpdate';
const LOAD_TIMEOUT_MS = 10_000;
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/**
 * Resolves to `{ durationSec, play, release }`, or rejects if the file cannot be decoded.
 * A track plays once. Releasing it stops it, and keeps it from resuming after a phone call.
 */
export async function loadTrack(uri) {
  await setAudioModeAsync(AUDIO_MODE);
  const player = createAudioPlayer({ uri });
  function release() {
    player.removeAllListeners(STATUS_EVENT);
    // `remove` takes the player out of the module's registry, and `release` frees it.
    player.remove();
    player.release();
  }

  try {
    await waitUntilLoaded(player);
  } catch (error) {
    release();
    throw error;
  }
  return {
    durationSec: player.duration > 0 ? player.duration : null,
    play: (options) => startPlayback(player, options),
    release,
  };
}

function waitUntilLoaded(player) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The track did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener(STATUS_EVENT, ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(new Error(error));
      else resolve();
    });
  });
}

/** `volume` is 0 to 1. `onEnd(error?)` runs at the end, on a failure, and if the system pauses it. */
function startPlayback(player, { title, volume, onProgress, onEnd }) {
  let hasStarted = false;
  player.addListener(STATUS_EVENT, ({ timeControlStatus, currentTime, didJustFinish, error }) => {
    if (timeControlStatus === 'playing') hasStarted = true;
    if (error) onEnd(new Error(error));
    else if (didJustFinish || (hasStarted && timeControlStatus === 'paused')) onEnd();
    else onProgress(currentTime);
  });
  player.volume = volume;
  // Without this, Android ends background playback after three minutes.
  player.setActiveForLockScreen(true, { title });
  player.play();
}
