import { BackupSchema, CredentialsSchema, MediaStateSchema } from 'lugtone-backend/src/schemas.js';
import * as v from 'valibot';
import { fetchJson, parseJson } from '../http/fetchJson.js';
import { runTransfer } from '../http/runTransfer.js';
import { checkStatus, createAccountError, createNetworkError } from './accountErrors.js';

const REQUEST_TIMEOUT_MS = 20_000;
const BACKUP_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 60_000;

const getFilePath = (sha256) => `/backup/files/${sha256}`;

/** The API of docs/backend.md, as the holder of `token` if given. Every failure is an AppError. */
export class BackendClient {
  #device;
  #headers;

  constructor(device, token) {
    this.#device = device;
    this.#headers = token ? { Authorization: `Bearer ${token}` } : {};
  }

  async requestCode(email) {
    await this.#request('POST', '/auth/session', { body: { email } });
  }

  /** Resolves to `{ token, account }`. */
  async createSession(email, code) {
    const body = await this.#request('POST', '/auth/session', { body: { email, code } });
    return parseResponse(CredentialsSchema, body);
  }

  async deleteSession() {
    await this.#request('DELETE', '/auth/session');
  }

  async deleteAccount() {
    await this.#request('DELETE', '/account');
  }

  async postEvent(event) {
    await this.#request('POST', '/events', { body: event });
  }

  async getBackup() {
    const body = await this.#request('GET', '/backup', { timeoutMs: BACKUP_TIMEOUT_MS });
    return parseResponse(BackupSchema, body);
  }

  /** Resolves to the server's `{ media, missingFileHashes }` after its merge. */
  async putBackup(backup) {
    const headers = { Prefer: 'return=minimal' };
    const options = { headers, body: backup, timeoutMs: BACKUP_TIMEOUT_MS };
    return parseResponse(MediaStateSchema, await this.#request('PUT', '/backup', options));
  }

  async hasFile(sha256) {
    const response = await this.#fetch('HEAD', getFilePath(sha256));
    if (response.status === 404) return false;
    checkStatus(response);
    return true;
  }

  async uploadFile(sha256, name, onProgress) {
    const { status, body } = await this.#transferFile(onProgress, (options) =>
      this.#device.files.uploadFile(this.#getUrl(getFilePath(sha256)), name, options),
    );
    checkStatus({ status, body: parseJson(body) });
  }

  async downloadFile(sha256, name, onProgress) {
    await this.#transferFile(onProgress, (options) =>
      this.#device.files.downloadFile(this.#getUrl(getFilePath(sha256)), name, options),
    );
  }

  async #request(method, path, options) {
    const response = await this.#fetch(method, path, options);
    checkStatus(response);
    return response.body;
  }

  async #fetch(method, path, { headers, body, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    const options = { method, headers: { ...this.#headers, ...headers }, body, timeoutMs };
    try {
      return await fetchJson(this.#device, this.#getUrl(path), options);
    } catch (error) {
      throw createNetworkError(error);
    }
  }

  async #transferFile(onProgress, startTransfer) {
    const { clock } = this.#device;
    try {
      return await runTransfer({ clock, idleTimeoutMs: IDLE_TIMEOUT_MS, onProgress }, (options) =>
        startTransfer({ ...options, headers: this.#headers }),
      );
    } catch (error) {
      throw createNetworkError(error);
    }
  }

  #getUrl(path) {
    return this.#device.serverUrls.backend + path;
  }
}

function parseResponse(schema, body) {
  const { success, output, issues } = v.safeParse(schema, body, { abortEarly: true });
  if (success) return output;
  throw createAccountError('invalidResponse', `Invalid response at ${v.getDotPath(issues[0])}`);
}
