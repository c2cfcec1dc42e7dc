/**
 * Resolves to the result of `startTransfer({ signal, onProgress })`. A large file can take any
 * time, so `signal` aborts only after `idleTimeoutMs` without progress, or past `maxBytes`.
 */
export async function runTransfer(
  { clock, idleTimeoutMs, maxBytes = Infinity, onProgress },
  startTransfer,
) {
  const controller = new AbortController();
  const startIdleTimer = () => clock.setTimeout(() => controller.abort(), idleTimeoutMs);
  let idleTimer = startIdleTimer();

  function handleProgress(byteCount) {
    clock.clearTimeout(idleTimer);
    idleTimer = startIdleTimer();
    if (byteCount > maxBytes) controller.abort();
    else onProgress(byteCount);
  }

  try {
    return await startTransfer({ signal: controller.signal, onProgress: handleProgress });
  } finally {
    clock.clearTimeout(idleTimer);
  }
}
