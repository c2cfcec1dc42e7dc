import { createStore } from 'zustand/vanilla';
import { sortNewestFirst } from '../../utils/sessionHistory.js';

/** The saved sessions, newest first. They are sorted when they change, not when a screen opens. */
export class TrainingHistory {
  store = createStore(() => ({ sessions: [] }));

  constructor({ userData }) {
    userData.store.subscribe(({ sessions }, previous) => {
      if (sessions.byId === previous.sessions.byId) return;
      this.store.setState({ sessions: sortNewestFirst(Object.values(sessions.byId)) });
    });
  }
}
