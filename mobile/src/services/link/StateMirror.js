import { RESOURCE } from '../../constants/protocol.js';
import { decodeState } from '../protocol/resources.js';
import { ignoreLinkError } from './linkErrors.js';

/**
 * The app's copy of the module's state. Reports apply strictly in revision order; a revision that
 * no report accounts for (a lost packet, a kit change) is recovered by reading the state again.
 */
export class StateMirror {
  /** The decoded state resource, kept current. Null before the first read. */
  state = null;

  #reader;
  #onState;
  #onReport;
  #earlyReports = new Map();
  #announcedRevision = 0;
  #activeRead = null;

  /** `onReport(report, isApplied)` gets every report once the mirror includes its revision. */
  constructor({ reader, onState, onReport }) {
    this.#reader = reader;
    this.#onState = onState;
    this.#onReport = onReport;
  }

  handleReport(report) {
    if (this.state && report.revision <= this.state.revision) {
      this.#onReport(report, false);
      return;
    }
    this.#earlyReports.set(report.revision, report);
    if (this.state) this.#applyEarlyReports();
    this.handleRevision(report.revision);
  }

  handleRevision(revision) {
    this.#announcedRevision = Math.max(this.#announcedRevision, revision);
    if (this.state && this.#announcedRevision > this.state.revision) this.refreshInBackground();
  }

  /** Reads the state, or joins the read that is in progress. */
  refresh() {
    this.#activeRead ??= this.#readState();
    return this.#activeRead;
  }

  /** A failure needs no handling here: the module's next status message starts another read. */
  refreshInBackground() {
    this.refresh().catch(ignoreLinkError);
  }

  async waitForRevision(revision) {
    // A read in progress can predate `revision`. The one after it cannot.
    if (this.state.revision < revision) await this.refresh();
    if (this.state.revision < revision) await this.refresh();
  }

  async #readState() {
    // This read covers all that is announced so far, so a bogus revision cannot cause a loop.
    this.#announcedRevision = 0;
    const coveredRevisions = [...this.#earlyReports.keys()];
    let state;
    try {
      state = await this.#reader.read(RESOURCE.state, decodeState);
    } finally {
      this.#activeRead = null;
    }
    if (!this.state || state.revision >= this.state.revision) this.#replaceState(state);
    for (const revision of coveredRevisions) this.#earlyReports.delete(revision);
    this.#applyEarlyReports();
    this.handleRevision(this.state.revision);
  }

  #replaceState(state) {
    const previousState = this.state;
    this.state = state;
    this.#onState(state, previousState);
    for (const report of [...this.#earlyReports.values()]) {
      if (report.revision > state.revision) continue;
      this.#earlyReports.delete(report.revision);
      this.#onReport(report, false);
    }
  }

  #applyEarlyReports() {
    while (this.#earlyReports.has(this.state.revision + 1)) {
      const report = this.#earlyReports.get(this.state.revision + 1);
      this.#earlyReports.delete(report.revision);
      this.state.revision = report.revision;
      Object.assign(this.state.values, report.values);
      this.#onReport(report, true);
    }
  }
}
