import { Linking, Platform } from 'react-native';

import { extractMailLinks } from '../mailLinks.js';

const MAX_MESSAGE_COUNT = 8;

/** Neither a browser nor Expo Go owns the app's URL scheme, so the link arrives as an event. */
function deliverAppUrl(url, { device }) {
  if (Platform.OS === 'web') device.links.emitUrl(url);
  else Linking.emit('url', { url });
}

/** Returns a section for each of the latest recorded `messages`, newest first. */
export function buildMailSections(messages, services) {
  const sections = messages.map(({ to, subject, text }, index) => {
    const { pageUrl, appUrl } = extractMailLinks(text);
    return {
      title: `Mail ${index + 1}: ${subject}`,
      status: pageUrl ? `To ${to}` : `To ${to}\n\n${text}`,
      actions: {
        ...(pageUrl && { 'Open the page': () => Linking.openURL(pageUrl) }),
        ...(appUrl && { 'Open in the app': () => deliverAppUrl(appUrl, services) }),
      },
    };
  });
  return sections.slice(-MAX_MESSAGE_COUNT).reverse();
}
