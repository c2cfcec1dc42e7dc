import { createStore } from 'zustand/vanilla';

/** Advertisements arrive many times a second; smaller signal changes are not worth a render. */
const MIN_RSSI_CHANGE_DB = 3;

/** Tracks the radio's state and lists nearby modules. */
export class DiscoveryService {
  store = createStore(() => ({
    /** `unknown` until read, then `undetermined`, `denied`, `unsupported`, `off` or `ready`. */
    radioState: 'unknown',
    /** `{ id, name, rssi }`, in order of discovery, so that rows do not move under a finger. */
    nearbyModules: [],
    scanError: null,
  }));

  #radio;
  #isScanRequested = false;
  #stopRadioScan = null;

  constructor({ radio }) {
    this.#radio = radio;
    radio.onStateChange((radioState) => this.#setRadioState(radioState));
  }

  /** Reads the state without prompting. Permissions can change while the app is in the background. */
  async refreshRadioState() {
    this.#setRadioState(await this.#radio.getState());
  }

  async requestPermission() {
    this.#setRadioState(await this.#radio.requestPermission());
  }

  /** Scans whenever the radio is ready, until `stopScan`. */
  startScan() {
    this.#isScanRequested = true;
    this.#updateScan();
  }

  stopScan() {
    this.#isScanRequested = false;
    this.#updateScan();
  }

  #setRadioState(radioState) {
    this.store.setState({ radioState });
    this.#updateScan();
  }

  #updateScan() {
    const shouldScan = this.#isScanRequested && this.store.getState().radioState === 'ready';
    if (!shouldScan) {
      this.#endRadioScan();
    } else if (!this.#stopRadioScan) {
      this.store.setState({ nearbyModules: [], scanError: null });
      this.#stopRadioScan = this.#radio.scan({
        onFound: (module) => this.#addModule(module),
        onError: (scanError) => {
          this.#endRadioScan();
          this.store.setState({ scanError });
        },
      });
    }
  }

  #endRadioScan() {
    this.#stopRadioScan?.();
    this.#stopRadioScan = null;
  }

  #addModule(module) {
    const { nearbyModules } = this.store.getState();
    const listed = nearbyModules.find(({ id }) => id === module.id);
    if (!listed) {
      this.store.setState({ nearbyModules: [...nearbyModules, module] });
      return;
    }
    if (listed.name === module.name && Math.abs(listed.rssi - module.rssi) < MIN_RSSI_CHANGE_DB)
      return;
    this.store.setState({
      nearbyModules: nearbyModules.map((entry) => (entry === listed ? module : entry)),
    });
  }
}
