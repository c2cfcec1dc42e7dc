import { del, get, set } from 'idb-keyval';
import { createCommonParts } from 'lugtone-mobile/src/device/createCommonParts.js';
import { BlobFileStore } from './BlobFileStore.js';
import { CanvasPdfView } from './CanvasPdfView.js';
import { pageNotifications } from './pageNotifications.js';

/** The real parts that work in a browser, and a stand-in for each of the others. */
export function createBrowserDevice({ radio }, { firmware = 'current', battery = '100' }) {
  const commonParts = createCommonParts();
  const { origin } = window.location;
  return {
    ...commonParts,
    radio,
    files: new BlobFileStore({ get, set, delete: del }),
    PdfView: CanvasPdfView,
    secureStorage: commonParts.storage,
    notifications: pageNotifications,
    getBatteryPercent: async () => (battery === 'unknown' ? null : Number.parseFloat(battery)),
    // Stands for a user who grants the permission in the system's settings and comes back.
    openSystemSettings: () => radio.setState('ready'),
    serverUrls: { backend: `${origin}/api`, firmware: `${origin}/fake-firmware/${firmware}` },
  };
}
