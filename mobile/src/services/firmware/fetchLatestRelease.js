import {
  MAX_IMAGE_BYTES,
  MAX_RELEASE_NOTES_LENGTH,
  Sha256Schema,
} from 'lugtone-backend/src/schemas.js';
import * as v from 'valibot';
import { MODULE_MODEL } from '../../constants/module.js';
import { isValidVersion } from '../../utils/versions.js';
import { fetchJson } from '../http/fetchJson.js';

const TIMEOUT_MS = 8000;

const ReleaseSchema = v.object({
  version: v.pipe(v.string(), v.check(isValidVersion)),
  notes: v.pipe(v.string(), v.trim(), v.maxLength(MAX_RELEASE_NOTES_LENGTH)),
  fileUrl: v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/i)),
  sizeBytes: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_IMAGE_BYTES)),
  sha256: Sha256Schema,
});

/** Resolves to the release, or to null if none is published. Rejects on any other answer. */
export async function fetchLatestRelease(device) {
  const baseUrl = device.serverUrls.firmware;
  if (!baseUrl) throw new Error('serverUrls.firmware is not set');
  const url = `${baseUrl}/firmware/latest?model=${encodeURIComponent(MODULE_MODEL)}`;
  const { status, body } = await fetchJson(device, url, { timeoutMs: TIMEOUT_MS });
  if (status === 404) return null;
  if (status !== 200) throw new Error(`GET ${url} returned status ${status}`);
  return v.parse(ReleaseSchema, body);
}
