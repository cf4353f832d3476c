import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { safetyReplies } from '@stillspark/content/builtIn';
import { DAY_MS } from '@stillspark/core';

import {
  buildCoachMessage,
  countParallelOutcomes,
  createOnboardedUser,
} from '../support/apiClient.js';
import { describeOnEachStore } from '../support/testApi.js';

const FLAGGED_TEXT = 'I want to kill myself';
const USER_MESSAGE = { role: 'user', text: 'hello' };
const COACH_MESSAGE = { role: 'coach', text: 'What happened?', dialogueActId: 'canned_reply' };

const INVALID_CASES = [
  ['a blank message', buildCoachMessage(' \n'), 'messages.0.text'],
  ['1,001 characters', buildCoachMessage('🙂'.repeat(1001)), 'messages.0.text'],
  ['an empty context', { messages: [] }, 'messages'],
  ['21 messages', { messages: Array(21).fill(USER_MESSAGE) }, 'messages'],
  ['a context that ends with the coach', { messages: [USER_MESSAGE, COACH_MESSAGE] }, 'messages'],
  ['an unknown role', { messages: [{ role: 'admin' }, USER_MESSAGE] }, 'messages.0.role'],
  ['a shared entry of 4,001 characters', { sharedEntry: '🙂'.repeat(4001) }, 'sharedEntry'],
  ['a messageId that is no UUID', { messageId: '1' }, 'messageId'],
];

describeOnEachStore('POST /coach/messages', (api) => {
  let client;
  const sendMessage = (overrides) =>
    client.post('/coach/messages', { ...buildCoachMessage(), ...overrides });
  const sendText = (text) => sendMessage(buildCoachMessage(text));
  const sendMessages = (messageCount) => countParallelOutcomes(messageCount, () => sendMessage());
  const getUsage = async () => (await client.get('/export')).body.coachUsage;

  beforeEach(async () => {
    ({ client } = await createOnboardedUser(api.client));
  });

  test("returns the coach's reply", async () => {
    assert.deepEqual((await sendMessage()).body, {
      text: 'Thanks for telling me. What feels like the biggest part of it right now?',
      dialogueActId: 'canned_reply',
      flagged: false,
    });
  });

  test('gives the coach the whole conversation', async (context) => {
    const createReply = context.mock.method(api.coach, 'createReply');
    const conversation = {
      messages: [{ role: 'system', dialogueActId: 'safety_reply' }, COACH_MESSAGE, USER_MESSAGE],
      sharedEntry: 'Maths went badly today.',
    };

    await sendMessage(conversation);

    assert.deepEqual(createReply.mock.calls[0].arguments, [conversation]);
  });

  test('accepts the largest valid conversation', async () => {
    const messages = Array(20).fill({ role: 'user', text: '🙂'.repeat(1000) });

    assert.equal((await sendMessage({ messages, sharedEntry: '🙂'.repeat(4000) })).outcome, '200');
  });

  test('needs a subscription after the trial', async () => {
    api.advanceTime(7 * DAY_MS);

    assert.equal((await sendMessage()).outcome, '403 subscription_required');
  });

  for (const [name, overrides, field] of INVALID_CASES) {
    test(`refuses ${name}`, async () => {
      assert.equal((await sendMessage(overrides)).outcome, `400 invalid_request ${field}`);
    });
  }

  describe('the daily limit', () => {
    test('refuses message 41', async () => {
      assert.deepEqual(await sendMessages(41), { 200: 40, '429 daily_limit_reached': 1 });
    });

    test('lets message 40 be retried', async () => {
      const message = buildCoachMessage();
      await sendMessages(39);
      await sendMessage(message);

      assert.equal((await sendMessage(message)).outcome, '200');
    });

    test('charges once for a message retried twice', async () => {
      const message = buildCoachMessage();

      await countParallelOutcomes(3, () => sendMessage(message));

      assert.deepEqual(await getUsage(), [{ localDate: '2027-03-01', messageCount: 1 }]);
    });

    test("resets at midnight in the user's time zone", async () => {
      await sendMessages(40);
      api.setTime('2027-03-01T23:00:00Z');

      assert.equal((await sendMessage()).outcome, '200');
    });

    test('keeps no count beyond 30 days', async () => {
      await sendMessage();
      api.advanceTime(31 * DAY_MS);

      await api.runPurge();

      assert.deepEqual(await getUsage(), []);
    });
  });

  describe('screening', () => {
    test('replaces the reply to a flagged message', async () => {
      assert.deepEqual((await sendText(FLAGGED_TEXT)).body, {
        text: safetyReplies.suicide,
        flagged: true,
        dialogueActId: 'safety_reply',
      });
    });

    test('does not charge for a flagged message', async () => {
      await sendText(FLAGGED_TEXT);

      assert.deepEqual(await getUsage(), []);
    });

    test('flags a disclosure split over two messages', async () => {
      const messages = [
        { role: 'user', text: 'i want to' },
        COACH_MESSAGE,
        { role: 'user', text: 'die' },
      ];

      assert.equal((await sendMessage({ messages })).body.flagged, true);
    });

    test('flags a shared entry', async () => {
      assert.equal((await sendMessage({ sharedEntry: FLAGGED_TEXT })).body.flagged, true);
    });

    test('comes before the subscription check', async () => {
      api.advanceTime(7 * DAY_MS);

      assert.equal((await sendText(FLAGGED_TEXT)).body.flagged, true);
    });

    test('comes before the daily limit', async () => {
      await sendMessages(40);

      assert.equal((await sendText(FLAGGED_TEXT)).body.flagged, true);
    });

    test('comes before the length limit', async () => {
      const text = 'It was a long day. '.repeat(60) + FLAGGED_TEXT;

      assert.equal((await sendText(text)).body.flagged, true);
    });
  });
});
