// Changes and commands share one policy: wait 1 s for the answer, and retry twice.
export const ACK_TIMEOUT_MS = 1000;
export const MAX_ATTEMPTS = 3;
