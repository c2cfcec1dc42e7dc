export function createFirmwareServices() {
  return {};
}
