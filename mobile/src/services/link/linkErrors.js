import { MODULE_MODEL } from '../../constants/module.js';
import { AppError } from '../../utils/AppError.js';

const USER_MESSAGES = {
  scanFailed: 'The search could not start. Wait half a minute, then try again.',
  locationOff: 'This phone only finds Bluetooth devices while Location is on. Switch it on.',
  connectFailed: 'Could not connect. Check that the module is on and close by, then try again.',
  pairingFailed:
    'The module was not paired. Try again and accept the pairing request. If none appears, remove the module in your Bluetooth settings first.',
  unsupportedModel: `That module is not an ${MODULE_MODEL}. Lugtone works only with the ${MODULE_MODEL}: choose one from the list.`,
  disconnected: 'The module is not connected. Reconnect and try again.',
  timeout: 'The module did not answer. Move closer and try again.',
  changeTimeout: 'The module did not answer, so your change was put back.',
  malformedData: 'The module sent something Lugtone cannot read. Switch it off and on again.',
  stateMismatch:
    'The kit changed on the module just now, so nothing was saved. Your edits are kept with their kit.',
  wrongMode: 'The module is in the middle of a firmware update. Finish that first.',
  invalidImage: 'The module rejected the firmware. Try the update again.',
  refused: 'The module refused that. Try again.',
};

export function createLinkError(code, message, cause) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code], cause });
}

/** A `catch` handler for background work that is retried later. Programming errors still throw. */
export function ignoreLinkError(error) {
  if (!(error instanceof AppError)) throw error;
}
