// A library is mostly small charts, whose transfers are bound by round trips and not by bandwidth.
const CONCURRENCY = 4;

export const sumSizes = (items) => items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

/**
 * Runs `transferFile(item, onBytes)` for each media item, and reports the progress of them all as
 * `{ finishedCount, fileCount, fraction }`. After a failure it starts no more, and rejects once
 * those in progress have settled.
 */
export async function transferFiles(items, onProgress, transferFile) {
  const queue = [...items];
  const totalBytes = Math.max(1, sumSizes(items));
  const errors = [];
  let movedBytes = 0;
  let finishedCount = 0;
  let progress = null;

  function addMovedBytes(byteCount) {
    movedBytes += byteCount;
    // Whole percents, because every report renders.
    const fraction = Math.min(100, Math.floor((100 * movedBytes) / totalBytes)) / 100;
    if (progress?.fraction === fraction && progress.finishedCount === finishedCount) return;
    progress = { finishedCount, fileCount: items.length, fraction };
    onProgress(progress);
  }

  async function transferItem(item) {
    let itemBytes = 0;
    await transferFile(item, (byteCount) => {
      addMovedBytes(byteCount - itemBytes);
      itemBytes = byteCount;
    });
    finishedCount += 1;
    addMovedBytes(item.sizeBytes - itemBytes);
  }

  async function runWorker() {
    while (queue.length > 0 && errors.length === 0) {
      await transferItem(queue.shift()).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  if (errors.length > 0) throw errors[0];
}
