import * as v from 'valibot';
import { MODULE_MODEL } from '../../constants/module.js';
import { isValidVersion } from '../../utils/versions.js';
import { fetchJson } from '../http/fetchJson.js';
import { MAX_IMAGE_BYTES } from '../link/FirmwareSender.js';

const TIMEOUT_MS = 8000;
const MAX_NOTES_LENGTH = 10_000;

const RELEASE_SCHEMA = v.object({
  version: v.pipe(v.string(), v.check(isValidVersion)),
  notes: v.pipe(v.string(), v.trim(), v.maxLength(MAX_NOTES_LENGTH)),
  fileUrl: v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/i)),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_IMAGE_BYTES)),
  sha256: v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/)),
});

/** Resolves to the release, or to null if none is published. Rejects on any other answer. */
export async function fetchLatestRelease(device) {
  const baseUrl = device.serverUrls.firmware;
  if (!baseUrl) throw new Error('serverUrls.firmware is not set');
  const url = `${baseUrl}/firmware/latest?model=${encodeURIComponent(MODULE_MODEL)}`;
  const { status, body } = await fetchJson(device, url, { timeoutMs: TIMEOUT_MS });
  if (status === 404) return null;
  if (status !== 200) throw new Error(`GET ${url} returned status ${status}`);
  return v.parse(RELEASE_SCHEMA, body);
}
