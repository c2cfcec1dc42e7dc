import { EVENT_RETENTION_DAYS } from '../limits.js';

/** Diagnostics and usage reports, as the JSON text that was sent. They belong to no account. */
export class EventStore {
  #pool;

  constructor({ pool }) {
    this.#pool = pool;
  }

  async saveEvent(payload) {
    await this.#pool.query('INSERT INTO events (payload) VALUES ($1)', [JSON.stringify(payload)]);
  }

  async removeExpiredEvents() {
    await this.#pool.query(
      'DELETE FROM events WHERE received_at < now() - make_interval(days => $1)',
      [EVENT_RETENTION_DAYS],
    );
  }
}
