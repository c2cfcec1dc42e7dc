import { FirmwareChecker } from './FirmwareChecker.js';
import { FirmwareFile } from './FirmwareFile.js';
import { FirmwareInstaller } from './FirmwareInstaller.js';
import { FirmwareNotifier } from './FirmwareNotifier.js';
import { FirmwareTransfer } from './FirmwareTransfer.js';

export function createFirmwareServices(core) {
  const checker = new FirmwareChecker(core);
  const file = new FirmwareFile(core);
  const transfer = new FirmwareTransfer(core);
  const installer = new FirmwareInstaller({ ...core, checker, file, transfer });
  const notifier = new FirmwareNotifier({ ...core, checker, installer });
  return { firmwareChecker: checker, firmwareInstaller: installer, firmwareNotifier: notifier };
}
