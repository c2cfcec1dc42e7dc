import { createStore } from 'zustand/vanilla';
import { MIN_BATTERY_PERCENT } from '../../constants/firmware.js';
import { AppError } from '../../utils/AppError.js';
import { isNewerVersion } from '../../utils/versions.js';
import { createLinkError } from '../link/linkErrors.js';
import { createFirmwareError } from './firmwareErrors.js';
import { subscribeToConnects } from './subscribeToConnects.js';

const ACTIVE_PHASES = ['preparing', 'downloading', 'sending', 'reconnecting', 'restarting'];
/** After these, a retry needs the server's latest release instead of the kept one. */
const BAD_IMAGE_CODES = ['invalidImage', 'versionMismatch'];

export const selectIsInstalling = ({ phase }) => ACTIVE_PHASES.includes(phase);

/** Runs an update from Install to its result, and resumes one that was interrupted. */
export class FirmwareInstaller {
  store = createStore(() => ({
    /** `idle`, one of ACTIVE_PHASES, `succeeded` or `failed`. */
    phase: 'idle',
    /** The progress of the download or the transfer, in whole percent. */
    percent: 0,
    release: null,
    error: null,
  }));

  #device;
  #link;
  #notices;
  #checker;
  #file;
  #transfer;

  constructor({ device, link, connection, notices, checker, file, transfer }) {
    this.#device = device;
    this.#link = link;
    this.#notices = notices;
    this.#checker = checker;
    this.#file = file;
    this.#transfer = transfer;
    subscribeToConnects(connection, () => this.#handleConnect());
  }

  get isInstalling() {
    return selectIsInstalling(this.store.getState());
  }

  /**
   * Installs the available update, and puts the result in `store`. Both prompts resolve to whether
   * to go on; `confirmBattery` is used only if the battery level is unknown.
   */
  async installUpdate({ confirmBattery, resolveUnsavedEdits }) {
    // A module in its boot loader is unusable until its update ends, so any charge will do.
    const isResuming = this.#link.store.getState().mode === 'bootLoader';
    if (!isResuming && !(await this.#checkBattery(confirmBattery))) return;
    if (!(await resolveUnsavedEdits())) return;
    if (this.#link.store.getState().mode === 'offline') {
      this.#refuseInstall(createLinkError('disconnected', 'installUpdate needs a connection'));
      return;
    }
    await this.#runInstallation();
  }

  clearResult() {
    if (!this.isInstalling) this.store.setState(this.store.getInitialState());
  }

  /** Resolves to whether the update may start. */
  async #checkBattery(confirmBattery) {
    const batteryPercent = await this.#device.getBatteryPercent();
    if (batteryPercent === null) return confirmBattery();
    if (batteryPercent >= MIN_BATTERY_PERCENT) return true;
    this.#refuseInstall(createFirmwareError('lowBattery', `Battery is at ${batteryPercent}%`));
    return false;
  }

  #refuseInstall(error) {
    if (!this.isInstalling) this.store.setState({ phase: 'failed', error });
  }

  #handleConnect() {
    const { phase, release } = this.store.getState();
    if (this.#link.store.getState().mode === 'bootLoader') {
      this.#runInstallation();
    } else if (phase === 'failed' && release && this.#transfer.isInstalled(release)) {
      this.#finishInstallation();
    }
  }

  async #runInstallation() {
    if (this.isInstalling) return;
    const { moduleId } = this.#link.store.getState();
    const isRetry = this.store.getState().phase === 'failed';
    const onProgress = (phase, fraction) =>
      this.store.setState({ phase, percent: Math.floor(fraction * 100) });

    this.store.setState({ phase: 'preparing', percent: 0, error: null });
    try {
      const release = await this.#findRelease(isRetry);
      if (!release) throw createFirmwareError('downloadFailed', 'No release is available');
      this.store.setState({ release });
      const image = await this.#file.loadImage(release, (fraction) =>
        onProgress('downloading', fraction),
      );
      await this.#transfer.transferImage({ moduleId, release, image, onProgress });
      await this.#finishInstallation();
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      if (BAD_IMAGE_CODES.includes(error.code)) await this.#removeFile();
      this.store.setState({ phase: 'failed', error });
    }
  }

  async #findRelease(isRetry) {
    const { mode, identity } = this.#link.store.getState();
    if (mode !== 'bootLoader') {
      if (isRetry) await this.#checker.checkForUpdate();
      return this.#checker.store.getState().update;
    }
    const keptRelease = await this.#file.readRelease();
    const isOutdated = isNewerVersion(identity.firmwareVersion, keptRelease?.version);
    if (keptRelease && !isOutdated) return keptRelease;
    // Only a whole image ends the boot loader, so even the installed version will do.
    await this.#checker.checkForUpdate();
    return this.#checker.store.getState().latestRelease;
  }

  async #finishInstallation() {
    await this.#removeFile();
    this.store.setState({ phase: 'succeeded', error: null });
  }

  #removeFile() {
    return this.#file.removeFile().catch(this.#notices.showError);
  }
}
