export function createAppWindow() {
  const appWindow = {
    isSecure: false,
    async setIsSecure(isSecure) {
      appWindow.isSecure = isSecure;
    },
    moveToBackground() {},
  };
  return appWindow;
}
