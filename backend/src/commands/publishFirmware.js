// `npm run publish-firmware -w backend -- --model <name> --version <x.y.z> --image <file> --notes <file>`
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { openDatabase } from '../database.js';
import { DiskFileStore } from '../DiskFileStore.js';
import { ModelSchema, NotesSchema, VersionSchema } from '../firmwareSchemas.js';
import { createLogger } from '../logging.js';
import { parseInput } from '../parseInput.js';
import { readStorageSettings } from '../settings.js';
import { FirmwareStore } from '../stores/FirmwareStore.js';
import { runCommand } from './runCommand.js';

// npm runs a workspace's script in that workspace, and passes the caller's directory as INIT_CWD.
const PathSchema = v.pipe(
  v.string(),
  v.transform((file) => path.resolve(process.env.INIT_CWD ?? '.', file)),
);
const OptionsSchema = v.object({
  model: ModelSchema,
  version: VersionSchema,
  image: PathSchema,
  notes: PathSchema,
});

function readOptions() {
  const options = Object.fromEntries(
    Object.keys(OptionsSchema.entries).map((name) => [name, { type: 'string' }]),
  );
  return parseInput(OptionsSchema, parseArgs({ options }).values);
}

async function readNotes(notesPath) {
  const notes = await readFile(notesPath, 'utf8');
  return parseInput(v.object({ notes: NotesSchema }), { notes }).notes;
}

await runCommand('Cannot publish', async () => {
  const { model, version, ...paths } = readOptions();
  const settings = readStorageSettings(process.env);
  const notes = await readNotes(paths.notes);
  const imageFile = await open(paths.image);

  const fileStore = await DiskFileStore.open(settings.FILES_DIR);
  const pool = await openDatabase(settings.DATABASE_URL, createLogger('warn'));
  const firmware = new FirmwareStore({ pool, fileStore });
  const chunks = imageFile.createReadStream();
  const { sizeBytes, sha256 } = await firmware.publishRelease({ model, version, notes, chunks });
  await pool.end();
  console.log(`Published ${model} ${version}: ${sizeBytes} bytes, SHA-256 ${sha256}`);
});
