import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from './apiClient.js';

const requestAccount = (fetch) =>
  createApiClient({ apiUrl: '', network: { fetch } })('GET', '/account');

for (const [situation, status, body] of [
  ['a 500', 500, '{"error":{"code":"internal_error"}}'],
  ['a truncated body', 200, '{"user":'],
  ['an empty 200', 200, ''],
  ['a 401 from a captive portal', 401, '{"login":"required"}'],
]) {
  test(`reports ${situation} as offline`, async () => {
    await assert.rejects(
      requestAccount(async () => new Response(body, { status })),
      { code: 'offline', status: undefined },
    );
  });
}

test('passes on the error of a 4xx', async () => {
  const response = Response.json(
    { error: { code: 'email_taken', field: 'email' } },
    { status: 409 },
  );

  await assert.rejects(
    requestAccount(async () => response),
    { code: 'email_taken', field: 'email', status: 409 },
  );
});

test('reports a request that takes 15 seconds as offline', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const request = requestAccount(
    (url, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );

  context.mock.timers.tick(15000);

  await assert.rejects(request, { code: 'offline' });
});
