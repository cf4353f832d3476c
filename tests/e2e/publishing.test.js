import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { runScript } from '../support/commands.js';
import { createContentCopy } from '../support/contentCopy.js';
import { REQUIRES_POSTGRES } from '../support/postgres.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  completeFirstStep,
  completeOnboarding,
  isTextShown,
  signUp,
  startSystem,
} from './support.js';

const NEW_TITLE = 'A rewritten second day';

describe('a changed step, published to a running server in mid-course', REQUIRES_POSTGRES, () => {
  let contentCopy;
  let system;

  before(async () => {
    contentCopy = await createContentCopy();
    system = await startSystem({ contentDirectory: contentCopy.directory });
    const { app, server } = system;
    await signUp(app, { age: 17 });
    await completeOnboarding(app);
    await completeFirstStep(app, 'Before the change');

    await contentCopy.setStepTitle('stress', 2, NEW_TITLE);
    await runScript('content:publish', {
      environment: server.environment,
      commandArguments: [contentCopy.directory],
    });
    await app.openTab('Courses');
    await app.pressButton(/^Steady under stress/);
    await waitUntil(async () => {
      await app.page.evaluate(() => globalThis.devServices.device.appState.emitChange('active'));
      return app.page.evaluate(() =>
        Object.keys(localStorage).some((key) => key.includes('content.steps.2.')),
      );
    }, 'the download of content version 2');
  });

  after(async () => {
    await system.stopSystem();
    await contentCopy.remove();
  });

  test('appears in the app', async () => {
    assert.ok(await isTextShown(system.app, NEW_TITLE));
  });

  test('leaves the completed day as it was', async () => {
    assert.ok(await isTextShown(system.app, 'Day 1 · Done'));
  });
});
