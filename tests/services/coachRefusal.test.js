import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { deliverMessages, submitMessage } from '@stillspark/mobile/src/store/coach/coachThunks.js';

import { matchCalls } from './support/storageFaults.js';
import { launchNewAccount } from './support/storeApp.js';

test('a refusal for withdrawn consent fetches the account again', async () => {
  const { dispatch, phone, services } = await launchNewAccount();
  const conversationId = services.createId();
  await dispatch(submitMessage(conversationId, { text: 'hello' }));
  const isCoachRequest = matchCalls('network.fetch', '/coach/messages');
  const refusal = Response.json({ error: { code: 'consent_pending' } }, { status: 409 });
  phone.interceptCalls((call, runOriginal) => (isCoachRequest(call) ? refusal : runOriginal()));
  phone.requests.length = 0;

  await assert.rejects(dispatch(deliverMessages(conversationId)), { code: 'consent_pending' });
  await flushMicrotasks();

  assert.ok(phone.requests.some(({ path }) => path === '/account'));
});
