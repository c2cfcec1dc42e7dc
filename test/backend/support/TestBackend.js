import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { FILE_QUOTA_BYTES } from 'lugtone-backend/src/limits.js';
import { createLogger } from 'lugtone-backend/src/logging.js';
import { openBackend } from 'lugtone-backend/src/openBackend.js';
import { readServerSettings } from 'lugtone-backend/src/settings.js';
import { createBackendEnv } from 'lugtone-dev/server/createBackendEnv.js';
import { createTemporaryStorage, runQuery } from 'lugtone-dev/server/databases.js';
import { MailCatcher } from 'lugtone-dev/server/MailCatcher.js';
import { ApiClient } from './ApiClient.js';
import { createEmail, findCode } from './mail.js';

/** The real backend on a local port, with a database, files directory and SMTP server of its own. */
export class TestBackend {
  mailCatcher = new MailCatcher();
  /** A client that is not signed in. */
  api = null;
  /** The backend's settings, as environment variables. */
  env = null;

  #storage;
  #server = createServer((request, response) => this.#backend.app(request, response));
  #backend;

  /** `prepare(backend)` runs before the first migration. */
  static async start(prepare) {
    const backend = new TestBackend();
    await backend.#allocateResources();
    await prepare?.(backend);
    await backend.restart();
    return backend;
  }

  /** Starts a backend that stops when the test of `context` ends. */
  static async startForTest(context, prepare) {
    const backend = await TestBackend.start(prepare);
    context.after(() => backend.stop());
    return backend;
  }

  /** Opens the backend again on the same data, which runs its cleanup and resets its rate limits. */
  async restart() {
    await this.#backend?.close();
    this.#backend = await openBackend(readServerSettings(this.env), createLogger('silent'));
  }

  async stop() {
    this.#server.close().closeAllConnections();
    await Promise.all([this.#backend.close(), this.mailCatcher.stop()]);
    await this.removeStorage();
  }

  removeStorage() {
    return this.#storage.remove();
  }

  async requestCode(email, api = this.api) {
    await api.postSession({ email });
    return findCode(this.mailCatcher.messages, email);
  }

  /** Resolves to a signed-in client of the server that `api` calls. */
  async signIn(email = createEmail(), api = this.api) {
    const { body } = await api.postSession({ email, code: await this.requestCode(email, api) });
    return new ApiClient(api.url, body);
  }

  runQuery(sql, values) {
    return runQuery(this.env.DATABASE_URL, sql, values);
  }

  /** Uses up the account's file quota, except for `freeBytes`. */
  fillFileQuota(account, freeBytes) {
    return this.runQuery(
      "INSERT INTO backup_files (account_id, sha256, size_bytes) VALUES ($1, 'filler', $2)",
      [account.id, FILE_QUOTA_BYTES - freeBytes],
    );
  }

  /** The names in a directory under FILES_DIR. */
  listFiles(directory) {
    return readdir(path.join(this.env.FILES_DIR, directory));
  }

  async #allocateResources() {
    this.#storage = await createTemporaryStorage();
    await this.mailCatcher.start();
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    const publicUrl = `http://127.0.0.1:${this.#server.address().port}`;
    this.api = new ApiClient(publicUrl);
    this.env = createBackendEnv({
      storage: this.#storage,
      mailCatcher: this.mailCatcher,
      publicUrl,
    });
  }
}
