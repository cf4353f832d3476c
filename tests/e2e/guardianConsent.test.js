import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REQUIRES_POSTGRES } from '../support/postgres.js';
import { extractLinkPath } from '../support/smtpInbox.js';
import { completeOnboarding, isTextShown, signUp, startSystem } from './support.js';

const GUARDIAN_EMAIL = 'guardian@example.com';

test(
  'a 14-year-old in Germany reaches Home once the guardian consents',
  REQUIRES_POSTGRES,
  async (context) => {
    const { app, browser, server, stopSystem } = await startSystem();
    context.after(stopSystem);
    await signUp(app, { age: 14, guardianEmail: GUARDIAN_EMAIL });
    await app.waitForText('Waiting for their OK');

    const mail = await server.inbox.waitForMail(GUARDIAN_EMAIL);
    const guardianPage = await browser.newPage();
    await guardianPage.goto(server.url + extractLinkPath(mail));
    await guardianPage.getByRole('button', { name: 'Give consent' }).click();
    await guardianPage.waitForURL('**/consent/confirm');
    await app.pressButton('Check again');
    await completeOnboarding(app);

    assert.ok(await isTextShown(app, 'Start day 1'));
  },
);
