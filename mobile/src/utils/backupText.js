import { formatCount } from './text.js';

export const OPERATION_LABELS = { backup: 'Backing up', restore: 'Restoring' };

export function describeProgress(operation, progress) {
  const label = OPERATION_LABELS[operation];
  if (!progress) return `${label}…`;
  return `${label}: ${progress.finishedCount} of ${formatCount(progress.fileCount, 'file')} done`;
}

/** Says how a backup or restore ended, from the `outcome` of BackupService. */
export function describeOutcome({ operation, result, error }) {
  if (error) return error.userMessage;
  return operation === 'backup' ? describeBackup(result) : describeRestore(result);
}

function describeBackup({ skippedFileCount }) {
  if (skippedFileCount === 0) return 'Backup complete.';
  return `Backed up, except for ${formatCount(skippedFileCount, 'file')} missing from this phone.`;
}

function describeRestore({ restoredCount, skippedFileCount }) {
  const summary = `Restored ${formatCount(restoredCount, 'item')}.`;
  if (skippedFileCount > 0) {
    return `${summary} The backup is missing ${formatCount(skippedFileCount, 'file')}.`;
  }
  return restoredCount > 0 ? summary : 'This account’s backup has nothing new to restore.';
}
