import { test } from 'node:test';
import { createSeededRandom } from 'lugtone-dev/simulation/createSeededRandom.js';
import { assertExactImage, assertModuleUntouched, assertSucceeded } from './assertions.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

const SWEEP_IMAGE_BYTES = 1500;
/** Every connection event, from Install to the handshake after the module's restart. */
const SWEEP_TIMES_MS = Array.from({ length: 90 }, (_, index) => index * 15);
const SEED_COUNT = 8;
const APP_START_MS = 1000;
const DROP_REPORT_DELAY_MS = 5000;

const LINK_INTERRUPTIONS = {
  'a dropped link': ({ radio }) => radio.connection?.drop(),
  'a power cut': ({ module }) => module.powerCycle(),
  async 'a drop that is reported 5 s late'({ radio, clock }) {
    radio.setFaults({ isSilent: true });
    await clock.advance(DROP_REPORT_DELAY_MS);
    radio.connection?.drop();
    radio.setFaults({ isSilent: false });
  },
};

async function startInstalledFor(durationMs) {
  const simulation = await FirmwareSimulation.startChecked({ sizeBytes: SWEEP_IMAGE_BYTES });
  simulation.beginInstall();
  await simulation.clock.advance(durationMs);
  return simulation;
}

for (const [interruption, interruptLink] of Object.entries(LINK_INTERRUPTIONS)) {
  test(`${interruption} at any point still ends in success and the exact image`, async () => {
    for (const atMs of SWEEP_TIMES_MS) {
      const simulation = await startInstalledFor(atMs);
      await interruptLink(simulation);
      await simulation.waitForResult();
      assertSucceeded(simulation, `interrupted at ${atMs} ms`);
    }
  });
}

test('an app restart at any point leaves the exact image, or an untouched module', async () => {
  for (const atMs of SWEEP_TIMES_MS) {
    const simulation = await startInstalledFor(atMs);
    const { bootLoader, installedImage } = simulation.module;
    const hasBegun = bootLoader.isActive || installedImage !== null;
    await simulation.startApp();
    await simulation.clock.advance(APP_START_MS);
    await simulation.connect();
    await simulation.waitUntilOnline();
    if (hasBegun) assertExactImage(simulation, `restarted at ${atMs} ms`);
    else assertModuleUntouched(simulation);
  }
});

for (const [profileName, sizeBytes] of Object.entries({
  poor: 4000,
  typical: 20_000,
  good: 60_000,
})) {
  test(`a faulty ${profileName} link with drops and an app restart ends in the exact image`, async () => {
    for (let seed = 1; seed <= SEED_COUNT; seed++) {
      const simulation = await FirmwareSimulation.startChecked({ profileName, sizeBytes, seed });
      const { clock, module } = simulation;
      const random = createSeededRandom(seed);
      const interruptions = [
        ...Object.values(LINK_INTERRUPTIONS),
        () => simulation.restartAndConnect(),
      ];
      simulation.radio.setFaults({ lossRate: 0.1, duplicateRate: 0.1, delayRate: 0.2 });

      simulation.beginInstall();
      for (const [index, interruptUpdate] of interruptions.entries()) {
        const offset = (sizeBytes * (index + random())) / 6;
        await clock.advanceUntil(() => module.bootLoader.offset >= offset);
        await interruptUpdate(simulation);
      }
      await simulation.waitForResult();

      assertSucceeded(simulation, `seed ${seed}`);
    }
  });
}
