import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { DAY_MS } from '@stillspark/core';
import axe from 'axe-core';

import { generateEmail, signUpUser } from '../support/apiClient.js';
import { launchChromium } from '../support/chromium.js';
import { extractLinkPath } from '../support/smtpInbox.js';
import { setUpTestApi } from '../support/testApi.js';

describe('pages in a browser', () => {
  const api = setUpTestApi();
  let browser;
  let page;
  let user;

  const getLatestMail = (recipient) => api.listMails(recipient).at(-1);
  const openPath = (path) => page.goto(api.url + path);
  const openLatestLink = (recipient) => openPath(extractLinkPath(getLatestMail(recipient)));
  const getAppUrl = () => page.getByRole('link', { name: 'Open Stillspark' }).getAttribute('href');
  const getConsentState = async () => (await user.client.get('/account')).body.user.consentState;

  function pressButton(name) {
    return Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
  }

  async function submitAddress(address) {
    await page.getByLabel('Your e-mail address').fill(address);
    await pressButton(/^Send/);
  }

  async function requestLink(path, address) {
    await openPath(path);
    await submitAddress(address);
  }

  async function openRequestedLink(path, address) {
    await requestLink(path, address);
    await openLatestLink(address);
  }

  async function grantConsent() {
    await openLatestLink(user.guardianEmail);
    await pressButton('Give consent');
  }

  before(async () => (browser = await launchChromium()));
  beforeEach(async () => {
    page = await browser.newPage({ viewport: { width: 320, height: 640 } });
    user = await api.signUpPendingUser();
  });
  afterEach(() => page.close());
  after(() => browser.close());

  test('the sign-in link leads to the app', async () => {
    await openRequestedLink('/auth/link', user.email);

    assert.equal(await getAppUrl(), `stillspark://signin?token=${api.getLatestToken(user.email)}`);
  });

  test('the verification link leads to the app', async () => {
    await openLatestLink(user.email);

    assert.equal(
      await getAppUrl(),
      `stillspark://verify-email?token=${api.getLatestToken(user.email)}`,
    );
  });

  test('a guardian gives consent', async () => {
    await grantConsent();

    assert.equal(await getConsentState(), 'granted');
  });

  test('a guardian withdraws through the confirmation mail', async () => {
    await grantConsent();
    await openRequestedLink(extractLinkPath(getLatestMail(user.guardianEmail)), user.guardianEmail);

    await pressButton('Withdraw consent');

    assert.equal(await getConsentState(), 'pending');
  });

  test('an expired link offers a new one that works', async () => {
    api.advanceTime(7 * DAY_MS);
    await openLatestLink(user.guardianEmail);

    await submitAddress(user.guardianEmail);
    await grantConsent();

    assert.equal(await getConsentState(), 'granted');
  });

  test('a link that expires while its page is open says so', async () => {
    await openLatestLink(user.guardianEmail);
    api.advanceTime(7 * DAY_MS);

    await pressButton('Give consent');

    assert.equal(await page.getByRole('heading').textContent(), 'This link no longer works');
  });

  test('a user deletes their account', async () => {
    await openRequestedLink('/account/deletion', user.email);

    await pressButton('Delete my account');

    assert.equal((await user.client.get('/account')).outcome, '401 unauthorized');
  });

  test('a mistyped address stays in its field', async () => {
    await requestLink('/consent/link', 'parent@example');

    assert.equal(await page.getByLabel('Your e-mail address').inputValue(), 'parent@example');
  });

  test('markup in a mistyped address stays text', async () => {
    const email = '"><h1>injected</h1>';

    await page.setContent((await api.client.submitForm('/auth/link', { email })).body);

    assert.equal(await page.getByLabel('Your e-mail address').inputValue(), email);
  });

  test('an entity in a registered address stays text', async () => {
    const { email } = await signUpUser(api.client, { email: 'a&lt{{token}}@example.com' });

    await openRequestedLink('/account/deletion', email);

    assert.equal(await page.locator('strong').textContent(), 'a&lt{{token}}@example.com');
  });

  const openers = {
    'the privacy notice': () => openPath('/privacy'),
    'the terms': () => openPath('/terms'),
    'the coach safety notice': () => openPath('/coach-safety'),
    'the unknown page': () => openPath('/missing'),
    'the deletion form': () => openPath('/account/deletion'),
    'the deletion page': () => openRequestedLink('/account/deletion', user.email),
    'the page of a used link': () => openPath('/auth/signin?token=used'),
    'the form with an error': () => requestLink('/consent/link', 'parent@example'),
    'the link confirmation': () => requestLink('/auth/link', generateEmail()),
    'the page that opens the app': () => openLatestLink(user.email),
    'the consent page': () => openLatestLink(user.guardianEmail),
    'the consent mail': () => page.setContent(getLatestMail(user.guardianEmail).html),
  };
  for (const [name, openPage] of Object.entries(openers)) {
    for (const colorScheme of ['light', 'dark']) {
      test(`${name} has no serious accessibility violation in ${colorScheme} mode`, async () => {
        await page.emulateMedia({ colorScheme });
        await openPage();

        const { violations } = await page.evaluate(`${axe.source}; axe.run()`);

        const seriousViolations = violations.filter(({ impact }) =>
          ['serious', 'critical'].includes(impact),
        );
        assert.deepEqual(seriousViolations, []);
      });
    }
  }
});
