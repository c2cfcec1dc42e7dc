import { getBatteryLevelAsync } from 'expo-battery';

/** Resolves to 0 to 100, or to null if unknown. Rounded, as the level is a 32-bit float. */
export async function getBatteryPercent() {
  const level = await getBatteryLevelAsync();
  return level < 0 ? null : Math.round(level * 100);
}
