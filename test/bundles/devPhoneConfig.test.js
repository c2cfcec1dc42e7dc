import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from 'lugtone-dev/server/expoCli.js';

const appJson = createRequire(import.meta.url)('lugtone-mobile/app.json');

process.env.LUGTONE_SERVER_URL = 'https://backend.invalid/';
const projectDirectory = path.resolve(import.meta.dirname, '../../dev/phone');
const config = JSON.parse(
  await runExpo(['config', '--type', 'public', '--json'], projectDirectory),
);

function getIdentity({ slug, version, android, ios }) {
  return [slug, version, android.package, ios.bundleIdentifier];
}

test('dev:phone has the identity of the installed build', () => {
  assert.deepEqual(getIdentity(config), getIdentity(appJson.expo));
});

test('dev:phone passes LUGTONE_SERVER_URL to the app', () => {
  assert.equal(config.extra.serverUrl, 'https://backend.invalid');
});
