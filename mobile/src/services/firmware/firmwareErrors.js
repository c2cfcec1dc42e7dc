import { MIN_BATTERY_PERCENT } from '../../constants/firmware.js';
import { AppError } from '../../utils/AppError.js';

const USER_MESSAGES = {
  lowBattery: `Your battery is too low. Charge it to at least ${MIN_BATTERY_PERCENT}%, then try again.`,
  downloadFailed:
    'The firmware could not be downloaded. Check your internet connection and free storage, then try again.',
  hashMismatch:
    'The downloaded file is damaged, so nothing was sent to the module. Try again later.',
  reconnectTimeout:
    'The connection to the module was lost. Switch the module on and move closer to finish the update.',
  noProgress: 'The connection keeps dropping. Switch the module off and on, then try again.',
  versionMismatch: 'The module restarted without the new firmware. Try the update again.',
};

export function createFirmwareError(code, message, cause) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code], cause });
}
