export function createStageParts() {
  return {};
}
