import { createStore } from 'zustand/vanilla';
import { MAX_VOLUME } from '../../constants/stageLimits.js';
import { AppError } from '../../utils/AppError.js';

const USER_MESSAGES = {
  trackMissing: 'The backing track’s file is missing. Import it again, or restore your backup.',
  trackFailed: 'The backing track could not be played. Its file may be damaged.',
};

/** Plays one song's backing track at a time, always from its start. A failure is only a notice. */
export class TrackPlayer {
  store = createStore(() => ({ isPlaying: false, positionSec: 0 }));

  #device;
  #library;
  #notices;
  /** Null, or `{ track }`, where `track` is null while it loads. */
  #playback = null;

  constructor({ device, library, notices }) {
    this.#device = device;
    this.#library = library;
    this.#notices = notices;
  }

  async play({ title, trackId, trackVolume }) {
    this.stop();
    const playback = { track: null };
    this.#playback = playback;
    this.store.setState({ isPlaying: true });
    try {
      const uri = await this.#library.findFileUri(trackId);
      if (!uri) throw createTrackError('trackMissing');
      playback.track = await this.#device.loadTrack(uri);
      if (playback !== this.#playback) {
        playback.track.release();
        return;
      }
      playback.track.play({
        title,
        volume: trackVolume / MAX_VOLUME,
        onProgress: (positionSec) => this.store.setState({ positionSec }),
        onEnd: (error) => this.#endPlayback(playback, error),
      });
    } catch (error) {
      this.#endPlayback(playback, error);
    }
  }

  stop() {
    this.#playback?.track?.release();
    this.#playback = null;
    this.store.setState({ isPlaying: false, positionSec: 0 });
  }

  #endPlayback(playback, error) {
    if (playback !== this.#playback) return;
    this.stop();
    if (!error) return;
    this.#notices.showError(
      error instanceof AppError ? error : createTrackError('trackFailed', error),
    );
  }
}

function createTrackError(code, cause) {
  return new AppError(`Playback failed with ${code}`, {
    code,
    userMessage: USER_MESSAGES[code],
    cause,
  });
}
