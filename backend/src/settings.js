import path from 'node:path';
import * as v from 'valibot';
import { parseInput } from './parseInput.js';

// The messages quote no value, because the URLs can hold passwords.
const createUrlSchema = (...protocols) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (url) => protocols.includes(URL.parse(url)?.protocol),
      `Expected a URL that starts with ${protocols.join('// or ')}//`,
    ),
  );
const createIntegerSchema = (max) =>
  v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number), v.maxValue(max));

const StorageSettingsSchema = v.object({
  DATABASE_URL: createUrlSchema('postgres:', 'postgresql:'),
  FILES_DIR: v.pipe(
    v.string(),
    v.nonEmpty('Expected a directory'),
    v.transform((directory) => path.resolve(directory)),
  ),
});

const ServerSettingsSchema = v.object({
  ...StorageSettingsSchema.entries,
  SMTP_URL: createUrlSchema('smtp:', 'smtps:'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'Expected an email address')),
  PUBLIC_URL: v.pipe(
    createUrlSchema('https:', 'http:'),
    v.transform((url) => url.replace(/\/+$/, '')),
  ),
  PORT: v.optional(createIntegerSchema(65535), '3000'),
  TRUSTED_PROXY_COUNT: v.optional(createIntegerSchema(10), '0'),
});

export const readStorageSettings = (env) => parseInput(StorageSettingsSchema, env);
export const readServerSettings = (env) => parseInput(ServerSettingsSchema, env);
