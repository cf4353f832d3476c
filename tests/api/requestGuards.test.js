import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  buildCoachMessage,
  buildSignUp,
  createOnboardedUser,
  generateEmail,
  ONBOARDING,
} from '../support/apiClient.js';
import { buildJournalEvent } from '../support/sparkEvents.js';
import { describeOnEachStore } from '../support/testApi.js';

const CONSENT_ROUTES = [
  'POST /account/onboarding',
  'GET /content/bundle',
  'GET /entitlement',
  'POST /entitlement/sync',
  'GET /spark-events',
  'POST /spark-events',
  'POST /coach/messages',
];
const SESSION_ROUTES = [
  ...CONSENT_ROUTES,
  'POST /auth/signout',
  'GET /account',
  'PATCH /account',
  'DELETE /account',
  'POST /account/verify-email',
  'GET /account/backup-key',
  'GET /time',
  'GET /export',
];

const BODY_BUILDERS = {
  'POST /auth/signup': () => buildSignUp({ hasHadBirthday: true, guardianEmail: generateEmail() }),
  'POST /auth/signin': () => ({ email: generateEmail(), password: 'a password' }),
  'POST /auth/link': () => ({ email: generateEmail() }),
  'POST /consent/confirm': () => ({ token: 'token', decision: 'grant' }),
  'POST /consent/link': () => ({ guardianEmail: generateEmail() }),
  'POST /account/onboarding': () => ONBOARDING,
  'PATCH /account': () => ({ ...ONBOARDING, timezone: 'UTC', email: generateEmail() }),
  'POST /account/verify-email': () => ({ token: 'token' }),
  'POST /account/deletion/link': () => ({ email: generateEmail() }),
  'POST /account/deletion/confirm': () => ({ token: 'token' }),
  'POST /entitlement/sync': () => ({ receipt: 'receipt' }),
  'POST /spark-events': () => ({ events: [buildJournalEvent('2027-03-01')] }),
  'POST /coach/messages': () => ({ ...buildCoachMessage(), sharedEntry: 'A long day.' }),
};

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  [],
  [null],
  {},
  '',
  'a\0b',
  '\ud800',
  '0000-01-01',
  '+012345-01',
  `"'\\{},%`,
  'x'.repeat(20_000),
];

/** Returns copies of `value` in which one node, the root included, is each of the BAD_VALUES. */
function listCorruptions(value) {
  if (typeof value !== 'object') return BAD_VALUES;
  const nestedCorruptions = Object.entries(value).flatMap(([key, child]) =>
    listCorruptions(child).map((badChild) =>
      Object.assign(structuredClone(value), { [key]: badChild }),
    ),
  );
  return [...BAD_VALUES, ...nestedCorruptions];
}

function callRoute(client, route, body) {
  const [method, path] = route.split(' ');
  return client[method.toLowerCase()](path, body);
}

describeOnEachStore('request guards', (api) => {
  describe('without a session', () => {
    for (const route of SESSION_ROUTES) {
      test(`${route} answers 401`, async () => {
        assert.equal((await callRoute(api.client, route)).outcome, '401 unauthorized');
      });
    }
  });

  describe('while consent is pending', () => {
    for (const route of CONSENT_ROUTES) {
      test(`${route} answers 409`, async () => {
        const { client } = await api.signUpPendingUser();

        assert.equal((await callRoute(client, route)).outcome, '409 consent_pending');
      });
    }
  });

  describe('with a bad value in any field', () => {
    for (const [route, buildBody] of Object.entries(BODY_BUILDERS)) {
      test(`${route} never answers 5xx`, async () => {
        const { client } = await createOnboardedUser(api.client);

        for (const body of listCorruptions(buildBody())) {
          const { status } = await callRoute(client, route, body);
          assert.ok(status < 500, `status ${status} for ${JSON.stringify(body)?.slice(0, 300)}`);
        }
      });
    }
  });

  describe('a malformed request', () => {
    const bodyCases = [
      ['truncated JSON', 'application/json', '{"email":', '400 invalid_request'],
      ['no body', 'application/json', '', '400 invalid_request body'],
      ['NUL', 'application/json', '{"email":"a\\u0000@example.com"}', '400 invalid_request email'],
      ['an unsupported media type', 'application/xml', '<email/>', '400 invalid_request'],
      ['an oversized body', 'application/json', ' '.repeat(330_000), '413 payload_too_large'],
    ];
    for (const [name, contentType, body, expectedOutcome] of bodyCases) {
      test(`with ${name} answers ${expectedOutcome}`, async () => {
        const options = { method: 'POST', headers: { 'content-type': contentType }, body };

        assert.equal(
          (await api.client.sendRequest('/auth/link', options)).outcome,
          expectedOutcome,
        );
      });
    }

    test('with a broken percent escape answers 400', async () => {
      assert.equal((await api.client.get('/%E0%A4%A')).outcome, '400 invalid_request');
    });

    test('with an unknown path answers 404', async () => {
      assert.equal((await api.client.get('/missing')).outcome, '404 not_found');
    });
  });
});
