import { ATT_HEADER_BYTES } from 'lugtone-mobile/src/constants/protocol.js';

/** `packetsPerInterval` and `bytesPerMs` apply to each direction. */
export const LINK_PROFILES = {
  poor: defineProfile({ intervalMs: 45, mtu: 23, packetsPerInterval: 4, rssi: -86 }),
  typical: defineProfile({ intervalMs: 15, mtu: 185, packetsPerInterval: 1, rssi: -66 }),
  good: defineProfile({ intervalMs: 15, mtu: 247, packetsPerInterval: 3, rssi: -48 }),
};

function defineProfile(profile) {
  const { intervalMs, mtu, packetsPerInterval } = profile;
  return { ...profile, bytesPerMs: ((mtu - ATT_HEADER_BYTES) * packetsPerInterval) / intervalMs };
}
