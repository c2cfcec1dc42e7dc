export function createStageServices() {
  return {};
}
