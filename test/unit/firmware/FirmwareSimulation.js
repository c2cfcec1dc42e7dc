import { createHash } from 'node:crypto';
import { createFakeRelease } from 'lugtone-dev/server/createFakeRelease.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

const SERVER_URL = 'https://firmware.test';
const SERVER_DELAY_MS = 50;
const acceptPrompt = async () => true;

/** A Simulation with a firmware server, files, a battery and notifications, all in simulated time. */
export class FirmwareSimulation extends Simulation {
  /** Resolves once the app is connected and its first check has ended. */
  static async startChecked(options) {
    const simulation = new FirmwareSimulation(options);
    await simulation.restartAndConnect();
    return simulation;
  }

  constructor({ version = '1.3.0', sizeBytes = 4000, ...options } = {}) {
    const server = { status: 200, delayMs: SERVER_DELAY_MS, isOnline: true, requestedUrls: [] };
    const phone = { files: new Map(), batteryPercent: 100, isPermitted: true, notifications: [] };
    const device = createDeviceParts(server, phone, (url, signal) => this.#request(url, signal));
    super({ ...options, device });
    this.server = server;
    this.phone = phone;
    this.publishRelease(version, sizeBytes);
  }

  get check() {
    return this.app.firmwareChecker.store.getState();
  }

  get installation() {
    return this.app.firmwareInstaller.store.getState();
  }

  publishRelease(version, sizeBytes = this.server.release.sizeBytes) {
    const fileUrl = `${SERVER_URL}/${version}.bin`;
    Object.assign(this.server, createFakeRelease({ version, notes: 'Fixes.', sizeBytes, fileUrl }));
  }

  async restartAndConnect() {
    await this.startApp();
    await this.connect();
    await this.waitForCheck();
  }

  async dropAndReconnect() {
    this.radio.connection.drop();
    await this.clock.advanceUntil(() => this.app.link.store.getState().mode !== 'offline');
    await this.waitForCheck();
  }

  waitForCheck() {
    return this.clock.advanceUntil(() => this.check.status !== 'checking');
  }

  beginInstall({ confirmBattery = acceptPrompt, resolveUnsavedEdits = acceptPrompt } = {}) {
    return this.app.firmwareInstaller.installUpdate({ confirmBattery, resolveUnsavedEdits });
  }

  installUpdate(prompts) {
    return this.clock.waitFor(this.beginInstall(prompts));
  }

  async installHalfway() {
    this.beginInstall();
    const halfwayOffset = this.server.release.sizeBytes / 2;
    await this.clock.advanceUntil(() => this.module.bootLoader.offset >= halfwayOffset);
  }

  waitForPhase(...phases) {
    return this.clock.advanceUntil(() => phases.includes(this.installation.phase));
  }

  waitForResult() {
    return this.waitForPhase('succeeded', 'failed');
  }

  #request(url, signal) {
    this.server.requestedUrls.push(url);
    return new Promise((resolve, reject) => {
      if (!this.server.isOnline) throw new TypeError('Network request failed');
      this.clock.setTimeout(resolve, this.server.delayMs);
      signal.addEventListener('abort', () => reject(signal.reason));
    });
  }
}

function createDeviceParts(server, phone, sendRequest) {
  const { files } = phone;
  return {
    serverUrls: { backend: null, firmware: SERVER_URL },
    getBatteryPercent: async () => phone.batteryPercent,
    async fetch(url, { signal }) {
      await sendRequest(url, signal);
      return { status: server.status, text: async () => JSON.stringify(server.release) };
    },
    notifications: {
      requestPermission: async () => phone.isPermitted,
      showNotification: async (notification) => phone.notifications.push(notification),
    },
    // Blobs are read in real time, which the simulated clock would outrun.
    files: {
      getSize: async (name) => files.get(name)?.length ?? null,
      readBytes: async (name, offset, length) => files.get(name).slice(offset, offset + length),
      computeSha256: async (name) => createHash('sha256').update(files.get(name)).digest('hex'),
      removeFile: async (name) => files.delete(name),
      async downloadFile(url, name, { signal, onProgress }) {
        await sendRequest(url, signal);
        if (url !== server.release.fileUrl) throw new Error(`GET ${url} returned status 404`);
        onProgress(server.image.length);
        signal.throwIfAborted();
        files.set(name, server.image.slice());
      },
    },
  };
}
