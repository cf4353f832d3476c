const PAGE_URL_PATTERN = /https?:\/\/\S+\?token=[\w-]+/;
const APP_PATH_PATTERN = /\/((?:signin|verify-email)\?token=[\w-]+)/;

/** Returns the page that a mail's `text` links to, and that page's deep link. Either can be null. */
export function extractMailLinks(text) {
  const appPath = APP_PATH_PATTERN.exec(text)?.[1];
  return {
    pageUrl: PAGE_URL_PATTERN.exec(text)?.[0] ?? null,
    appUrl: appPath ? `stillspark://${appPath}` : null,
  };
}
