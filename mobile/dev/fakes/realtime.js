export function createFakeRealtimeDependencies() {
  return {};
}
