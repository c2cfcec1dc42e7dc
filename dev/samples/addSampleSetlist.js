import { DEFAULT_SONG } from 'lugtone-mobile/src/constants/songSettings.js';
import { MediaImporter } from 'lugtone-mobile/src/services/library/MediaImporter.js';
import { SetlistService } from 'lugtone-mobile/src/services/stage/SetlistService.js';
import { RecordStore } from 'lugtone-mobile/src/services/storage/RecordStore.js';
import { UserData } from 'lugtone-mobile/src/services/storage/UserData.js';
import { createPdf } from './createPdf.js';
import { createWav } from './createWav.js';

// prettier-ignore
const SONGS = [
  { title: 'Night Bus', kitSlot: 12, tempoBpm: 120, pageCount: 2, trackDurationSec: 32, notes: 'Count in four. Ride on the last chorus.' },
  { title: 'Harbour Waltz', kitSlot: 3, tempoBpm: 84, timeSig: '3/4', pageCount: 1, notes: 'Brushes until the bridge.' },
  { title: 'Seven Stairs', kitSlot: 41, tempoBpm: 168, timeSig: '7/8', pageCount: 3 },
];

/** Writes a setlist with its charts and track to the device's storage, for the app's next start. */
export async function addSampleSetlist(device) {
  const records = new RecordStore({ storage: device.storage, onUnreadable: console.error });
  const userData = new UserData({ records, clock: device.clock });
  const importer = new MediaImporter({ device, userData });
  const setlists = new SetlistService({ device, userData });

  async function importBytes(name, bytes) {
    const item = await importer.importFile({ name, uri: URL.createObjectURL(new Blob([bytes])) });
    return item.id;
  }

  const setlistId = await setlists.createSetlist('Sample set');
  for (const { pageCount, trackDurationSec, ...fields } of SONGS) {
    const { title } = fields;
    await setlists.saveSong(setlistId, {
      ...DEFAULT_SONG,
      ...fields,
      id: device.createId(),
      chartIds: [await importBytes(`${title} chart.pdf`, createPdf(title, pageCount))],
      trackId: trackDurationSec
        ? await importBytes(`${title} bass.wav`, createWav(trackDurationSec))
        : null,
    });
  }
}
