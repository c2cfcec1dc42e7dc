import { randomUUID } from 'node:crypto';
import { DEFAULT_SONG } from 'lugtone-mobile/src/constants/songSettings.js';

/** What the picker gives for a file. `parts` are those of a Blob. */
export function createPickedFile(name, ...parts) {
  const blob = new Blob(parts);
  return { name, size: blob.size, uri: URL.createObjectURL(blob) };
}

/** The `loadTrack` device part, with the `tracks` that it has loaded. */
export function createTrackLoader() {
  const tracks = [];
  async function loadTrack() {
    const track = {
      durationSec: 3,
      playback: null,
      isReleased: false,
      play: (playback) => Object.assign(track, { playback }),
      release: () => Object.assign(track, { isReleased: true }),
    };
    tracks.push(track);
    return track;
  }
  return { tracks, loadTrack };
}

export function createSong(fields) {
  return { ...DEFAULT_SONG, id: randomUUID(), title: 'Song', ...fields };
}

/** Resolves to a stored setlist with a song for each of `fieldSets`. */
export async function createSetlist({ setlists, userData }, fieldSets, name = 'Friday') {
  const setlistId = await setlists.createSetlist(name);
  for (const fields of fieldSets) await setlists.saveSong(setlistId, createSong(fields));
  return userData.getRecord('setlists', setlistId);
}
