export function createDataTransferService() {
  return {};
}
