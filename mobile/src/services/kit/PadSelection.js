import { createStore } from 'zustand/vanilla';

// A lone strike has silence on both sides. The first gap is longer than a beat at 55 BPM, and
// the second longer than an eighth note at 70 BPM.
const SILENCE_BEFORE_MS = 1100;
const SILENCE_AFTER_MS = 450;

/** The pad that the editor shows. Striking one pad by itself selects it; a groove does not. */
export class PadSelection {
  store = createStore(() => ({ padId: 'snare' }));

  #link;
  #preferences;
  #clock;
  #holdCount = 0;
  #phrase = { padId: null, isSinglePad: false, lastHitAtMs: -Infinity };
  #selectTimer = null;

  constructor({ link, preferences, clock }) {
    this.#link = link;
    this.#preferences = preferences;
    this.#clock = clock;
  }

  selectPad(padId) {
    this.#clock.clearTimeout(this.#selectTimer);
    this.store.setState({ padId });
  }

  /** Lets strikes select pads until the returned function is called. */
  followStrikes() {
    const unsubscribe = this.#link.subscribe('hit', (hit) => this.#handleHit(hit));
    return () => {
      unsubscribe();
      this.#clock.clearTimeout(this.#selectTimer);
    };
  }

  /** Keeps strikes from changing the pad until the returned function is called. */
  holdSelection() {
    this.#holdCount += 1;
    this.#clock.clearTimeout(this.#selectTimer);
    return () => {
      this.#holdCount -= 1;
    };
  }

  #handleHit({ padId, atMs, isAudition }) {
    if (isAudition) return;
    const previous = this.#phrase;
    // The absolute gap, because the module's clock restarts after a power cut.
    const isNewPhrase = Math.abs(atMs - previous.lastHitAtMs) > SILENCE_BEFORE_MS;
    const isSinglePad = isNewPhrase || (previous.isSinglePad && previous.padId === padId);
    this.#phrase = { padId, isSinglePad, lastHitAtMs: atMs };

    this.#clock.clearTimeout(this.#selectTimer);
    const { isStrikeToSelectOn } = this.#preferences.store.getState();
    if (isSinglePad && isStrikeToSelectOn && this.#holdCount === 0) {
      this.#selectTimer = this.#clock.setTimeout(() => this.selectPad(padId), SILENCE_AFTER_MS);
    }
  }
}
