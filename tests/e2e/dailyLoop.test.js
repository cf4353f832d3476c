import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { REQUIRES_POSTGRES } from '../support/postgres.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  completeFirstStep,
  completeOnboarding,
  isTextShown,
  signUp,
  startSystem,
  writeEntry,
} from './support.js';

const ENTRY_TEXT = 'Quokka in an entry';
const DRAFT_TEXT = 'Quokka in a draft';
const REFLECTION_TEXT = 'Quokka in a reflection';

describe(
  'a first day with a course step, an offline entry, a draft and a chat',
  REQUIRES_POSTGRES,
  () => {
    const requestBodies = [];
    let system;
    let app;

    const readStoredAmounts = () =>
      system.server.database.runQuery('SELECT amount FROM spark_events ORDER BY amount');

    before(async () => {
      system = await startSystem();
      app = system.app;
      app.page.on('request', (request) => requestBodies.push(request.postData()));
      await signUp(app, { age: 17 });
      await completeOnboarding(app);
      await completeFirstStep(app, REFLECTION_TEXT);

      await app.setIsOnline(false);
      await writeEntry(app, ENTRY_TEXT);
      await app.waitForText('15 sparks');
      await app.setIsOnline(true);
      await app.pressButton('Write');
      await app.fillField('Anything else?', DRAFT_TEXT);
      await app.pressButton('Close');

      await app.openTab('Coach');
      await app.pressButton('New conversation');
      await app.fillField('Message', 'i failed my maths test');
      await app.pressButton('Send');
      await app.page.getByLabel(/^Coach: /).waitFor();
      await waitUntil(async () => (await readStoredAmounts()).length === 2, 'both spark events');
      await app.page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.includes('entry-new')),
      );
    });

    after(() => system.stopSystem());

    test('shows the sparks after a reload', async () => {
      await app.page.reload();

      assert.ok(await isTextShown(app, '15 sparks'));
    });

    test('shows the streak after a reload', async () => {
      await app.page.reload();

      assert.ok(await isTextShown(app, '1 day in a row'));
    });

    test('shows the entry after a reload', async () => {
      await app.page.reload();
      await app.openTab('Journal');

      assert.ok(await isTextShown(app, ENTRY_TEXT));
    });

    test('shows the draft after a reload', async () => {
      await app.page.reload();
      await app.pressButton('Write');

      assert.equal(await app.page.getByLabel('Anything else?').inputValue(), DRAFT_TEXT);
    });

    test('shows the reflection after a reload', async () => {
      await app.page.reload();
      await app.openTab('Courses');
      await app.pressButton(/^Steady under stress/);
      await app.pressButton('Day 1 · Done');

      assert.ok(await isTextShown(app, REFLECTION_TEXT));
    });

    test('stores each spark event once in PostgreSQL', async () => {
      assert.deepEqual(await readStoredAmounts(), [{ amount: 5 }, { amount: 10 }]);
    });

    test('leaves no plaintext in a request, the log, a table or the storage of the phone', async () => {
      const storedValues = await app.page.evaluate(() => JSON.stringify(localStorage));
      const tableRows = await system.server.database.dumpRows();

      assert.doesNotMatch(
        JSON.stringify([requestBodies, system.server.output, tableRows, storedValues]),
        /quokka/i,
      );
    });

    test('requests no host but the one that serves the API', () => {
      const origins = new Set(app.requestedUrls.map((url) => new URL(url).origin));

      assert.deepEqual([...origins], [system.previewUrl]);
    });

    test('raises no error in the page', () => {
      assert.deepEqual(app.pageErrors, []);
    });
  },
);
