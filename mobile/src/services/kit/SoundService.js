import { sleep } from '../../utils/async.js';

const MAX_RECENT_INSTRUMENTS = 20;
const TOM_GAP_MS = 450;

/** Choosing by ear: edits that sound their pad, and the lists of favourite and recent sounds. */
export class SoundService {
  #link;
  #editor;
  #preferences;
  #clock;

  constructor({ link, editor, preferences, clock }) {
    this.#link = link;
    this.#editor = editor;
    this.#preferences = preferences;
    this.#clock = clock;
  }

  loadInstrument(padId, instrumentId) {
    this.#editor.setValue(`${padId}.instrumentId`, instrumentId);
    const { recentInstrumentIds } = this.#preferences.store.getState();
    const recentIds = [...new Set([instrumentId, ...recentInstrumentIds])];
    this.#preferences.setPreference(
      'recentInstrumentIds',
      recentIds.slice(0, MAX_RECENT_INSTRUMENTS),
    );
    return this.#link.auditionPad(padId);
  }

  toggleFavourite(instrumentId) {
    const favouriteIds = new Set(this.#preferences.store.getState().favouriteInstrumentIds);
    if (!favouriteIds.delete(instrumentId)) favouriteIds.add(instrumentId);
    this.#preferences.setPreference('favouriteInstrumentIds', [...favouriteIds]);
  }

  tunePad(padId, tune) {
    this.#editor.setValue(`${padId}.tune`, tune);
    return this.#link.auditionPad(padId);
  }

  /** Applies a plan from `planTomTuning` as one undo step, then plays the toms in turn. */
  async tuneToms(plan) {
    const entries = plan
      .filter(({ tune }) => tune !== null)
      .map(({ padId, tune }) => [`${padId}.tune`, tune]);
    this.#editor.applyChanges(Object.fromEntries(entries), 'Tune toms');
    for (const { padId } of plan) {
      await this.#link.auditionPad(padId);
      await sleep(this.#clock, TOM_GAP_MS);
    }
  }
}
