export const sumSizes = (items) => items.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

/**
 * Awaits `transferFile(item, onBytes)` for each media item in turn, and reports the progress of
 * them all as `{ fileNumber, fileCount, fraction }`.
 */
export async function transferFiles(items, onProgress, transferFile) {
  const totalBytes = Math.max(1, sumSizes(items));
  let finishedBytes = 0;
  for (const [index, item] of items.entries()) {
    const offsetBytes = finishedBytes;
    const reportBytes = (movedBytes) => {
      const fraction = Math.min(1, (offsetBytes + movedBytes) / totalBytes);
      onProgress({ fileNumber: index + 1, fileCount: items.length, fraction });
    };
    reportBytes(0);
    await transferFile(item, reportBytes);
    finishedBytes += item.sizeBytes;
  }
}
