import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Keeps the display on until the returned function is called. Locks can overlap. */
export function keepScreenAwake() {
  const tag = `lugtone-${++lockCount}`;
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  Promise.all([activateKeepAwakeAsync(tag), released])
    .then(() => deactivateKeepAwake(tag))
    .catch((error) => console.warn(`Wake lock ${tag} failed`, error));
  return release;
}
