import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createDevApi } from '@stillspark/dev/api/createDevApi.js';
import { seedTestLogins } from '@stillspark/dev/api/seedTestLogins.js';
import { createCoach } from '@stillspark/server';

import { openPreviewApp } from '../support/preview/previewApp.js';
import { startPreviewServer } from '../support/preview/previewServer.js';
import { visitVariants } from './variants.js';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');

/** A scene's default export walks through screens, and calls `captureScreen(name)` on each. */
export const SCENE_NAMES = readdirSync(SCENE_DIRECTORY).map(
  (fileName) => path.parse(fileName).name,
);

/** Plays a scene on a fresh API, and calls `inspectScreen` for each variant of each screen. */
export async function runScene({ browser, sceneName, inspectScreen }) {
  const { default: playScene } = await import(path.join(SCENE_DIRECTORY, `${sceneName}.js`));
  const api = await createDevApi({ coach: createCoach() });
  const server = await startPreviewServer(await api.startListening());
  await seedTestLogins(api);
  const app = await openPreviewApp(browser, server.url);
  const { page } = app;

  const captureScreen = (screenName) =>
    visitVariants(page, (variantName) => inspectScreen({ page, screenName, variantName }));

  try {
    await playScene({ ...app, captureScreen });
  } finally {
    new Set(app.pageErrors).forEach((stack) => console.error(stack));
    await page.context().close();
    server.stopServer();
    await api.app.close();
  }
  if (app.pageErrors.length > 0) throw new Error(`scene ${sceneName} raised errors in the page`);
  return { foreignUrls: app.requestedUrls.filter((url) => new URL(url).origin !== server.url) };
}
