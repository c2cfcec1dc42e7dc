import { getBatteryPercent } from './battery.js';
import { notifications } from './notifications.js';

export function createFirmwareParts() {
  return { notifications, getBatteryPercent };
}
