import { createStore } from 'zustand/vanilla';
import { CachedResource } from './CachedResource.js';

/** The module's kit names and instruments. They load behind the active kit, and work offline. */
export class CatalogService {
  store = createStore(() => ({
    /** `{ slot, name, isUser, resetCount }` for all slots, or empty until read. */
    slots: [],
    /** `{ id, category, name, pitchHz }`. `pitchHz` is null for unpitched sounds. */
    instruments: [],
    instrumentsById: new Map(),
  }));

  #link;
  #directory;
  #instruments;
  #directoryChecksum = null;

  constructor(dependencies) {
    const { link } = dependencies;
    this.#link = link;
    this.#directory = new CachedResource(dependencies, {
      id: 'directory',
      read: async () => {
        const { checksum, slots } = await link.readDirectory();
        return { version: checksum, data: slots };
      },
      onData: (slots) => this.store.setState({ slots }),
    });
    this.#instruments = new CachedResource(dependencies, {
      id: 'instruments',
      read: async () => ({
        version: this.#getInstrumentsVersion(),
        data: await link.readInstruments(),
      }),
      onData: (instruments) => {
        const instrumentsById = new Map(instruments.map((entry) => [entry.id, entry]));
        this.store.setState({ instruments, instrumentsById });
      },
    });

    link.store.subscribe(() => this.#syncResources());
    link.subscribe('state', ({ directoryChecksum }) => {
      this.#directoryChecksum = directoryChecksum;
      this.#syncResources();
    });
  }

  async load() {
    await Promise.all([this.#directory.load(), this.#instruments.load()]);
  }

  async clear() {
    await Promise.all([this.#directory.clear(), this.#instruments.clear()]);
  }

  #syncResources() {
    if (!this.#link.isReady) return;
    this.#directory.syncToVersion(this.#directoryChecksum);
    this.#instruments.syncToVersion(this.#getInstrumentsVersion());
  }

  #getInstrumentsVersion() {
    const { moduleId, identity } = this.#link.store.getState();
    return `${moduleId} ${identity.firmwareVersion}`;
  }
}
