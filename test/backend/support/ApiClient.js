import assert from 'node:assert/strict';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { computeSha256 } from './records.js';

/** Calls the API. Every response is `{ status, headers, body }`, with a JSON body parsed. */
export class ApiClient {
  constructor(url, { token, account } = {}) {
    Object.assign(this, { url, token, account });
    this.headers = token ? { Authorization: `Bearer ${token}` } : {};
  }

  async send(method, path, { body, headers } = {}) {
    const response = await fetch(this.url + path, {
      method,
      body,
      headers: { ...this.headers, ...headers },
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('Content-Type').includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  sendJson(method, path, value, headers) {
    return this.send(method, path, {
      body: JSON.stringify(value),
      headers: { 'Content-Type': 'application/json', ...headers },
    });
  }

  postSession(body) {
    return this.sendJson('POST', '/auth/session', body);
  }

  putBackup(backup) {
    return this.sendJson('PUT', '/backup', backup);
  }

  async readBackup() {
    return (await this.send('GET', '/backup')).body;
  }

  putFile(content, sha256 = computeSha256(content)) {
    return this.send('PUT', `/backup/files/${sha256}`, { body: content });
  }

  getFile(content) {
    return this.send('GET', `/backup/files/${computeSha256(content)}`);
  }

  /** Starts an upload. The caller writes the body to `stream`. `response` has no status on failure. */
  beginUpload(sha256, headers) {
    const stream = request(`${this.url}/backup/files/${sha256}`, {
      method: 'PUT',
      headers: { ...this.headers, ...headers },
    });
    stream.flushHeaders();
    const response = new Promise((resolve) => {
      stream.on('error', (error) => resolve({ error }));
      stream.on('response', async (message) => {
        const status = message.statusCode;
        resolve({ status, body: status === 204 ? null : await json(message) });
      });
    });
    return { stream, response };
  }
}

export function assertRefusal(response, status, code, messagePattern = /./) {
  assert.deepEqual({ status: response.status, code: response.body?.error?.code }, { status, code });
  assert.match(response.body.error.message, messagePattern);
}
