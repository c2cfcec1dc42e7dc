import semver from 'semver';
import * as v from 'valibot';
import { MAX_RELEASE_NOTES_LENGTH } from './schemas.js';

export const ModelSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^[\w .-]{1,64}$/, 'Expected a model name such as LT-9'),
  v.toUpperCase(),
);

export const VersionSchema = v.pipe(
  v.string(),
  v.transform((text) => semver.valid(text)),
  v.string('Expected a semantic version such as 1.3.0'),
);

/** Takes the text of a file, with any line endings. Trimming also drops a byte order mark. */
export const NotesSchema = v.pipe(
  v.string(),
  v.regex(/^[^\0\ufffd]*$/, 'Expected UTF-8 text'),
  v.transform((text) => text.replace(/\r\n?/g, '\n').trim()),
  v.maxLength(MAX_RELEASE_NOTES_LENGTH),
);
