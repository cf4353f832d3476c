// Writes screenshots of every scene, or of the scenes named as arguments, to output/screenshots.
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../support/chromium.js';
import { buildPreview } from '../support/preview/buildPreview.js';
import { auditScreen } from './auditScreen.js';
import { runScene, SCENE_NAMES } from './runScene.js';

const sceneNames = process.argv.length > 2 ? process.argv.slice(2) : SCENE_NAMES;

await buildPreview();
const browser = await launchChromium();

for (const sceneName of sceneNames) {
  const outputDirectory = path.join('output', 'screenshots', sceneName);
  await rm(outputDirectory, { recursive: true, force: true });

  async function inspectScreen({ page, screenName, variantName }) {
    const fileName = `${screenName}.${variantName}.png`;
    await page.screenshot({ path: path.join(outputDirectory, fileName) });
    for (const problem of await auditScreen(page)) console.log(`${fileName}: ${problem}`);
  }

  await runScene({ browser, sceneName, inspectScreen });
  console.log(`Wrote ${outputDirectory}`);
}

await browser.close();
