import { BlobFileStore } from 'lugtone-dev/device/BlobFileStore.js';
import { MemoryStorage } from 'lugtone-dev/simulation/MemoryStorage.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { createEmail, findCode } from './mail.js';
import { createMedia } from './records.js';

/** The app's real services, with a TestBackend as their server. */
export class TestPhone {
  secureStorage = new MemoryStorage();
  blobs = new Map();
  files = new BlobFileStore(this.blobs);
  /** Fails every request but file transfers. */
  isOffline = false;

  #backend;

  static async start(backend) {
    const phone = new TestPhone(backend);
    await phone.restartApp();
    return phone;
  }

  static async startSignedIn(backend, email = createEmail()) {
    const phone = await TestPhone.start(backend);
    await phone.signIn(email);
    return phone;
  }

  constructor(backend) {
    this.#backend = backend;
    this.simulation = new Simulation({
      device: {
        serverUrls: { backend: backend.api.url, firmware: null },
        secureStorage: this.secureStorage,
        files: this.files,
        keepScreenAwake: () => () => {},
        fetch: (url, options) =>
          this.isOffline
            ? Promise.reject(new TypeError('Network request failed'))
            : fetch(url, options),
      },
    });
  }

  get app() {
    return this.simulation.app;
  }

  async restartApp() {
    await this.simulation.startApp();
    await this.app.account.load();
  }

  async signIn(emailText) {
    const email = await this.app.account.requestCode(emailText);
    await this.app.account.signIn(email, findCode(this.#backend.mailCatcher.messages, email));
  }

  /** Resolves to an empty phone that is signed in to the same account. */
  startSecondPhone() {
    return TestPhone.startSignedIn(this.#backend, this.getAccount().email);
  }

  getAccount() {
    return this.app.account.store.getState().account;
  }

  async runBackup() {
    return getResult(await this.app.backup.runBackup());
  }

  async runRestore() {
    return getResult(await this.app.backup.runRestore());
  }

  listRecords(collection) {
    return this.app.userData.listRecords(collection);
  }

  /** Resolves to the record as stored. */
  async saveRecord(collection, record) {
    await this.app.userData.runTransaction([collection], ({ save }) => save(collection, record));
    return this.app.userData.getRecord(collection, record.id);
  }

  removeRecord(collection, { id }) {
    return this.app.userData.runTransaction([collection], ({ remove }) => remove(collection, id));
  }

  addChart(content) {
    const item = createMedia({ extension: 'pdf', sizeBytes: content.length });
    const localUri = `media/${item.id}.pdf`;
    this.blobs.set(localUri, new Blob([content]));
    return this.saveRecord('media', { ...item, localUri });
  }

  readFile({ localUri }) {
    return this.blobs.get(localUri).text();
  }

  /** Until the test of `context` ends, awaits `action(name)` before each call of `files[methodName]`. */
  runBeforeTransfer(context, methodName, action) {
    const transfer = this.files[methodName].bind(this.files);
    context.mock.method(this.files, methodName, (url, name, options) =>
      action(name).then(() => transfer(url, name, options)),
    );
  }

  /** Everything that the phone has stored. */
  takeSnapshot() {
    return { items: new Map(this.simulation.storage.items), fileNames: [...this.blobs.keys()] };
  }
}

function getResult({ result, error }) {
  if (error) throw error;
  return result;
}
