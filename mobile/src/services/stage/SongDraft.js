import { createStore } from 'zustand/vanilla';
import {
  MAX_CHARTS_PER_SONG,
  MAX_SONG_NOTES_LENGTH,
  MAX_SONG_TITLE_LENGTH,
} from '../../constants/stageLimits.js';
import { AppError } from '../../utils/AppError.js';
import { moveId } from '../../utils/setlists.js';
import { parseTitle } from '../../utils/titles.js';

/** A song while it is in the editor. */
export class SongDraft {
  #originalSong;

  constructor(song) {
    this.#originalSong = song;
    /** `errors` maps a field of `song` to its message. */
    this.store = createStore(() => ({ song, errors: {} }));
  }

  get isDirty() {
    return JSON.stringify(this.#song) !== JSON.stringify(this.#originalSong);
  }

  /** Passes the valid song to `storeSong`. An edit made while that runs stays unsaved. */
  async save(storeSong) {
    const song = this.#song;
    await storeSong(this.toValidSong());
    this.#originalSong = song;
  }

  setField(field, value) {
    this.store.setState(({ song, errors }) => ({
      song: { ...song, [field]: value },
      errors: { ...errors, [field]: undefined },
    }));
  }

  /** Takes a catalog entry. `resetCount` is missing while no kit names have been read. */
  setKit({ slot, resetCount = null }) {
    this.setField('kitSlot', slot);
    this.setField('kitResetCount', resetCount);
  }

  addChart(chartId) {
    const { chartIds } = this.#song;
    if (chartIds.length < MAX_CHARTS_PER_SONG) {
      this.setField('chartIds', [...chartIds, chartId]);
      return;
    }
    const message = `A song holds at most ${MAX_CHARTS_PER_SONG} charts.`;
    this.store.setState(({ errors }) => ({ errors: { ...errors, chartIds: message } }));
  }

  moveChart(chartId, targetChartId) {
    this.setField('chartIds', moveId(this.#song.chartIds, chartId, targetChartId));
  }

  removeChart(chartId) {
    const chartIds = this.#song.chartIds.filter((id) => id !== chartId);
    this.setField('chartIds', chartIds);
  }

  /** Returns the song to store. If it is invalid, sets `errors` and throws. */
  toValidSong() {
    const title = parseTitle(this.#song.title, { noun: 'title', maxLength: MAX_SONG_TITLE_LENGTH });
    const notes = parseNotes(this.#song.notes);
    this.store.setState({ errors: { title: title.error, notes: notes.error } });
    if (title.error || notes.error) {
      const field = title.error ? 'title' : 'notes';
      const userMessage = `The song was not saved. Check its ${field}.`;
      throw new AppError(`The song has an invalid ${field} field`, {
        code: 'invalidSong',
        userMessage,
      });
    }
    return { ...this.#song, title: title.value, notes: notes.value };
  }

  get #song() {
    return this.store.getState().song;
  }
}

function parseNotes(text) {
  const value = text.trim();
  if (value.length <= MAX_SONG_NOTES_LENGTH) return { value };
  return {
    error: `Notes have at most ${MAX_SONG_NOTES_LENGTH} characters. These have ${value.length}.`,
  };
}
