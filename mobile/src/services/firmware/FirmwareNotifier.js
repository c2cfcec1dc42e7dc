import { MODULE_MODEL } from '../../constants/module.js';
import { createTaskQueue } from '../../utils/async.js';

const ANNOUNCED_RECORD = { collection: 'firmware', id: 'announced' };

/** Announces each version once: by a system notification, or by a notice if those are refused. */
export class FirmwareNotifier {
  #device;
  #records;
  #notices;
  #checker;
  #installer;
  #enqueue = createTaskQueue();
  #isPaused = false;

  constructor({ device, records, notices, checker, installer }) {
    this.#device = device;
    this.#records = records;
    this.#notices = notices;
    this.#checker = checker;
    this.#installer = installer;
    checker.store.subscribe(({ update }, previous) => {
      if (update !== previous.update) this.#scheduleAnnouncement();
    });
  }

  /** While paused, nothing is shown, not even the system's permission prompt. */
  setPaused(isPaused) {
    if (isPaused === this.#isPaused) return;
    this.#isPaused = isPaused;
    this.#scheduleAnnouncement();
  }

  #scheduleAnnouncement() {
    // Home's badge shows regardless, and the next connect tries again.
    this.#enqueue(() => this.#announceUpdate()).catch((error) =>
      console.warn('The firmware notification failed', error),
    );
  }

  async #announceUpdate() {
    const version = this.#checker.store.getState().update?.version;
    if (!version || this.#installer.isInstalling) return;
    const versions = (await this.#records.read(ANNOUNCED_RECORD))?.versions ?? [];
    if (this.#isPaused || versions.includes(version)) return;

    const { notifications } = this.#device;
    const isPermitted = await notifications.requestPermission();
    if (this.#isPaused) return;
    const title = 'Firmware update';
    const body = `Version ${version} is ready to install on your ${MODULE_MODEL}.`;
    if (isPermitted) await notifications.showNotification({ title, body });
    else this.#notices.showInfo(`${title}: ${body}`);
    await this.#records.write(ANNOUNCED_RECORD, { versions: [...versions, version] });
  }
}
