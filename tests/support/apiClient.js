import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';
export const ONBOARDING = { focusAreas: ['stress'], reminderTime: '21:00' };

/**
 * Returns an HTTP client whose calls resolve to `{ status, headers, body, outcome }`. `outcome` is
 * the status followed by the error's code and field, if any: '400 invalid_request email'.
 */
export function createApiClient(baseUrl, sessionToken) {
  async function sendRequest(path, { headers, ...options }) {
    const authorization = sessionToken && { authorization: `Bearer ${sessionToken}` };
    const response = await fetch(baseUrl + path, {
      ...options,
      headers: { 'x-forwarded-proto': 'https', ...authorization, ...headers },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : await response.text();
    const outcome = [response.status, body?.error?.code, body?.error?.field].join(' ').trim();
    return { status: response.status, headers: response.headers, body, outcome };
  }

  const createJsonSender = (method) => (path, body) =>
    sendRequest(path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    sendRequest,
    get: createJsonSender('GET'),
    post: createJsonSender('POST'),
    put: createJsonSender('PUT'),
    patch: createJsonSender('PATCH'),
    delete: createJsonSender('DELETE'),
    submitForm: (path, fields) =>
      sendRequest(path, { method: 'POST', body: new URLSearchParams(fields) }),
    withSession: (token) => createApiClient(baseUrl, token),
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the sign-up of someone in Germany who needs no consent. */
export function buildSignUp(overrides) {
  return {
    email: generateEmail(),
    password: TEST_PASSWORD,
    birthYear: 2008,
    country: 'DE',
    timezone: 'Europe/Berlin',
    hasAcceptedPrivacyNotice: true,
    ...overrides,
  };
}

export function buildCoachMessage(text = 'School is a lot right now') {
  return { messageId: randomUUID(), messages: [{ role: 'user', text }] };
}

/** Returns the new user's fields, with the `sessionToken` and a `client` that sends it. */
export async function signUpUser(client, overrides) {
  const { outcome, body } = await client.post('/auth/signup', buildSignUp(overrides));
  assert.equal(outcome, '201');
  const { user, sessionToken } = body;
  return { ...user, sessionToken, client: client.withSession(sessionToken) };
}

/** Signs up a user who needs a guardian's consent. */
export function signUpPendingUser(client, overrides) {
  const birthYear = new Date().getFullYear() - 15;
  return signUpUser(client, { birthYear, guardianEmail: generateEmail(), ...overrides });
}

export async function createOnboardedUser(client, overrides) {
  const user = await signUpUser(client, overrides);
  assert.equal((await user.client.post('/account/onboarding', ONBOARDING)).outcome, '200');
  return user;
}

/** Calls `sendRequest(index)` `requestCount` times at once, and counts the responses by outcome. */
export async function countParallelOutcomes(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { outcome } of await Promise.all(requests))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
