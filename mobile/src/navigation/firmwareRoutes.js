// prettier-ignore
export const FIRMWARE_ROUTES = [
  { name: 'Firmware', getComponent: () => require('../screens/FirmwareScreen.js').FirmwareScreen },
];
