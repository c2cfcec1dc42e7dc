import { pageNotifications } from './pageNotifications.js';

/** A `battery` option that is no number stands for a phone that reports no level. */
export function createFirmwareParts({ battery = '100' }) {
  const batteryPercent = Number.parseFloat(battery);
  return {
    notifications: pageNotifications,
    getBatteryPercent: async () => (batteryPercent >= 0 ? batteryPercent : null),
  };
}
