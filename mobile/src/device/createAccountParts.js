export function createAccountParts() {
  return {};
}
