export function createFirmwareParts() {
  return {};
}
