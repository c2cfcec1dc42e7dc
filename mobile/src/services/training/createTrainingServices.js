export function createTrainingServices() {
  return {};
}
