import { MODULE_MODEL } from 'lugtone-mobile/src/constants/module.js';
import { createFakeRelease } from './createFakeRelease.js';

const BASE_PATH = '/fake-firmware';
/** About 4 s on the typical link. */
const IMAGE_BYTES = 48 * 1024;
/** Longer than the 8 s timeout of the app's check. */
const SLOW_DELAY_MS = 10_000;

const CURRENT_NOTES = 'Kits load faster.';
const NEWER_NOTES = [
  'The hi-hat follows fast foot splashes more closely.',
  'Quiet snare strokes no longer trigger the rim.',
  'The click stays in time when you change kit.',
].join('\n\n');

/** Serves `/fake-firmware/<scenario>/firmware/latest`, and the files that it names. */
export async function mountFirmwareServer(app, origin) {
  function publishRelease(version, notes) {
    const filePath = `${BASE_PATH}/files/${version}.bin`;
    const fields = { version, notes, sizeBytes: IMAGE_BYTES, fileUrl: origin + filePath };
    const { image, release } = createFakeRelease(fields);
    // The page may be open under another host name than `origin`, such as 127.0.0.1.
    app.get(filePath, (_request, response) =>
      response.set('Access-Control-Allow-Origin', '*').send(Buffer.from(image)),
    );
    return release;
  }

  const current = publishRelease('1.2.0', CURRENT_NOTES);
  const newer = publishRelease('1.3.0', NEWER_NOTES);
  const scenarios = {
    current: (response) => response.json(current),
    newer: (response) => response.json(newer),
    'bad-hash': (response) => response.json({ ...newer, sha256: current.sha256 }),
    slow: (response) => setTimeout(() => response.json(newer), SLOW_DELAY_MS),
    error: (response) => response.sendStatus(500),
  };
  for (const [name, sendAnswer] of Object.entries(scenarios)) {
    app.get(`${BASE_PATH}/${name}/firmware/latest`, (request, response) => {
      if (request.query.model === MODULE_MODEL) sendAnswer(response);
      else response.sendStatus(404);
    });
  }
}
