import { createStore } from 'zustand/vanilla';

const COLLECTION = 'preferences';

const DEFAULT_PREFERENCES = {
  isHapticsOn: true,
  isDiagnosticsOn: false,
  isStrikeToSelectOn: true,
  favouriteInstrumentIds: [],
  recentInstrumentIds: [],
  /** `{ setlistId, songId }` of the last song performed. */
  stagePosition: null,
  /** `{ accountId, finishedAt }` of this phone's last complete backup. */
  lastBackup: null,
};

/** The user's choices on this phone, stored as one record each. */
export class PreferenceService {
  store = createStore(() => DEFAULT_PREFERENCES);

  #records;
  #notices;

  constructor({ records, notices }) {
    this.#records = records;
    this.#notices = notices;
  }

  async load() {
    const preferences = await this.#records.readAll(COLLECTION);
    this.store.setState(Object.fromEntries(preferences.map(({ name, value }) => [name, value])));
  }

  setPreference(name, value) {
    this.store.setState({ [name]: value });
    return this.#records
      .write({ collection: COLLECTION, id: name }, { name, value })
      .catch(this.#notices.showError);
  }
}
