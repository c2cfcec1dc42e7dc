import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from 'lugtone-dev/server/expoCli.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Builds a production bundle, and resolves to the paths of the source files in it. */
async function listBundledSources(project, platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lugtone-bundle-'));
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  try {
    await runExpo(
      [
        'export',
        '--platform',
        platform,
        '--source-maps',
        '--output-dir',
        outputDirectory,
        ...bytecodeFlags,
      ],
      path.join(ROOT_DIRECTORY, project),
    );
    const files = await readdir(outputDirectory, { recursive: true });
    const mapPath = path.join(
      outputDirectory,
      files.find((file) => file.endsWith('.map')),
    );
    return JSON.parse(await readFile(mapPath, 'utf8')).sources;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has the Bluetooth adapter and no development code`, async () => {
    const sources = await listBundledSources('mobile', platform);
    assert.ok(sources.includes('/mobile/src/device/ble/BleRadio.js'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
      [],
    );
  });
}

test('the dev:phone entry bundles with the virtual radio', async () => {
  const sources = await listBundledSources('dev/phone', 'android');
  assert.ok(sources.includes('/dev/radio/VirtualRadio.js'));
});
