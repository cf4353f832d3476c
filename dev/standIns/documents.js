export function createDocuments() {
  return {};
}
