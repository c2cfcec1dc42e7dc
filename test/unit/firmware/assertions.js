import assert from 'node:assert/strict';

export function assertExactImage({ module, server }, label) {
  assert.equal(module.flash.firmwareVersion, server.release.version, label);
  assert.equal(Buffer.compare(module.installedImage, server.image), 0, label);
}

export function assertSucceeded(simulation, label = 'update') {
  const { phase, error } = simulation.installation;
  assert.equal(phase, 'succeeded', `${label}: ${error?.message}`);
  assertExactImage(simulation, label);
}

export function assertFailed({ installation }, code) {
  assert.deepEqual([installation.phase, installation.error?.code], ['failed', code]);
}

export function assertModuleUntouched({ module }) {
  assert.deepEqual([module.bootLoader.isActive, module.installedImage], [false, null]);
}
