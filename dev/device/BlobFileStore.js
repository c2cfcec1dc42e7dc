import { bytesToHex } from '@noble/hashes/utils.js';

/** The file interface on Blobs. `blobs` is a Map, or anything with its `get`, `set` and `delete`. */
export class BlobFileStore {
  #blobs;

  constructor(blobs) {
    this.#blobs = blobs;
  }

  async importFile(sourceUri, name) {
    const response = await fetch(sourceUri);
    await this.#blobs.set(name, await response.blob());
    await this.removePickedFile(sourceUri);
  }

  async removePickedFile(sourceUri) {
    URL.revokeObjectURL(sourceUri);
  }

  async getSize(name) {
    return (await this.#blobs.get(name))?.size ?? null;
  }

  async getUri(name) {
    return URL.createObjectURL(await this.#getBlob(name));
  }

  async readBytes(name, offset, length) {
    const blob = await this.#getBlob(name);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  }

  async computeSha256(name) {
    const blob = await this.#getBlob(name);
    return bytesToHex(
      new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer())),
    );
  }

  async removeFile(name) {
    await this.#blobs.delete(name);
  }

  async downloadFile(url, name, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const blob = await response.blob();
    await this.#blobs.set(name, blob);
    onProgress(blob.size);
  }

  async uploadFile(url, name, { headers, signal, onProgress }) {
    const blob = await this.#getBlob(name);
    const response = await fetch(url, { method: 'PUT', headers, signal, body: blob });
    onProgress(blob.size);
    return { status: response.status, body: await response.text() };
  }

  async #getBlob(name) {
    const blob = await this.#blobs.get(name);
    if (!blob) throw new Error(`File ${name} does not exist`);
    return blob;
  }
}
