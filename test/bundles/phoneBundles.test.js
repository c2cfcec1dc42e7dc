import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { runExpo, WORKER_FLAGS } from 'lugtone-dev/server/expoCli.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
// The Hermes compiler has no Linux build for Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? [] : ['--bytecode'];

/**
 * Builds a production bundle with the command that Gradle and Xcode run, and resolves to the paths
 * of its source files. Every entry is built as part of `mobile`, so that they share Metro's cache.
 */
async function listBundledSources(entryFile, platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lugtone-bundle-'));
  const flags = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': path.join(ROOT_DIRECTORY, entryFile),
    '--bundle-output': path.join(outputDirectory, 'bundle'),
    '--sourcemap-output': path.join(outputDirectory, 'bundle.map'),
  };
  const args = [...Object.entries(flags).flat(), ...WORKER_FLAGS, ...BYTECODE_FLAGS];
  try {
    await runExpo(['export:embed', ...args], path.join(ROOT_DIRECTORY, 'mobile'));
    return JSON.parse(await readFile(flags['--sourcemap-output'], 'utf8')).sources;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

// Two at a time, because much of a build runs on one thread.
describe('production bundles', { concurrency: 2 }, () => {
  for (const platform of ['android', 'ios']) {
    test(`the ${platform} bundle has the Bluetooth adapter and no development code`, async () => {
      const sources = await listBundledSources('mobile/index.js', platform);
      assert.ok(sources.includes('/mobile/src/device/ble/BleRadio.js'));
      assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
        [],
      );
    });
  }

  test('the dev:phone entry bundles with the virtual radio', async () => {
    const sources = await listBundledSources('dev/phone/index.js', 'android');
    assert.ok(sources.includes('/dev/radio/VirtualRadio.js'));
  });
});
