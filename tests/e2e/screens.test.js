import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { auditScreen } from '../screenshots/auditScreen.js';
import { runScene, SCENE_NAMES } from '../screenshots/runScene.js';
import { launchChromium } from '../support/chromium.js';

const browser = await launchChromium();
after(() => browser.close());

for (const sceneName of SCENE_NAMES) {
  describe(`the screens of the ${sceneName} scene`, () => {
    const problems = [];
    let foreignUrls;

    before(async () => {
      async function inspectScreen({ page, screenName, variantName }) {
        const screenProblems = await auditScreen(page);
        problems.push(
          ...screenProblems.map((problem) => `${screenName}.${variantName}: ${problem}`),
        );
      }
      ({ foreignUrls } = await runScene({ browser, sceneName, inspectScreen }));
    });

    test('pass the accessibility audit', () => {
      assert.deepEqual(problems, []);
    });

    test('request no host but the one that serves the API', () => {
      assert.deepEqual(foreignUrls, []);
    });
  });
}
