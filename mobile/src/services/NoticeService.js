import { createStore } from 'zustand/vanilla';
import { AppError, getUserMessage } from '../utils/AppError.js';

const DURATIONS_MS = { info: 3000, error: 7000 };

/** The transient message shown over every screen. A new one replaces the last, so none pile up. */
export class NoticeService {
  /** `notice` is null or `{ message, tone }`, where `tone` is `info` or `error`. */
  store = createStore(() => ({ notice: null }));

  #clock;
  #dismissTimer = null;

  constructor({ clock }) {
    this.#clock = clock;
  }

  // Arrow functions, so that they can be passed as callbacks: `promise.catch(notices.showError)`.

  showInfo = (message) => this.#show({ message, tone: 'info' });

  showError = (error) => {
    if (!(error instanceof AppError)) console.error(error);
    const message = getUserMessage(error);
    this.#show({ message, tone: 'error', code: error.code });
  };

  dismiss = () => {
    this.#clock.clearTimeout(this.#dismissTimer);
    this.store.setState({ notice: null });
  };

  #show(notice) {
    this.#clock.clearTimeout(this.#dismissTimer);
    this.#dismissTimer = this.#clock.setTimeout(this.dismiss, DURATIONS_MS[notice.tone]);
    this.store.setState({ notice });
  }
}
