import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SimulatedClock } from 'lugtone-dev/simulation/SimulatedClock.js';
import { transferFiles } from 'lugtone-mobile/src/services/account/transferFiles.js';
import { sleep } from 'lugtone-mobile/src/utils/async.js';

const clock = new SimulatedClock();

test('progress adds up the bytes of concurrent transfers', async () => {
  const fractions = new Set();
  const transferring = transferFiles(
    [{ sizeBytes: 20 }, { sizeBytes: 80 }],
    ({ fraction }) => fractions.add(fraction),
    async ({ sizeBytes }, onBytes) => {
      onBytes(sizeBytes / 2);
      await sleep(clock, sizeBytes);
    },
  );
  await clock.waitFor(transferring);
  assert.deepEqual([...fractions], [0.1, 0.5, 0.6, 1]);
});

test('a failure waits for the transfers in progress, and starts no more', async () => {
  const items = Array.from({ length: 10 }, (_, index) => ({ index, sizeBytes: 1 }));
  const finishedIndexes = [];
  async function transferFile({ index }) {
    await sleep(clock, index);
    if (index === 0) throw new Error('Connection lost');
    finishedIndexes.push(index);
  }
  const transferring = transferFiles(items, () => {}, transferFile);
  await assert.rejects(clock.waitFor(transferring), /Connection lost/);
  assert.deepEqual(finishedIndexes, [1, 2, 3]);
});

test('progress is reported at most once for each percent and each file', async (context) => {
  const onProgress = context.mock.fn();
  await transferFiles([{ sizeBytes: 10_000 }], onProgress, async ({ sizeBytes }, onBytes) => {
    for (let byteCount = 100; byteCount <= sizeBytes; byteCount++) onBytes(byteCount);
  });
  assert.equal(onProgress.mock.callCount(), 101);
});
