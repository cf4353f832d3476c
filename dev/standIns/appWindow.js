export function createAppWindow() {
  const appWindow = {
    isSecure: false,
    isInBackground: false,
    async setIsSecure(isSecure) {
      appWindow.isSecure = isSecure;
    },
    moveToBackground() {
      appWindow.isInBackground = true;
    },
  };
  return appWindow;
}
