import { screen } from '@testing-library/react-native';

import { failRequest } from '../../support/phoneFaults.js';
import { waitUntil } from '../../support/waitUntil.js';
import { findButton, pressButton, pressButtons } from '../support/actions.js';
import { launchApp } from '../support/app.js';
import {
  consumeServerQuota,
  exchangeTexts,
  expireTrial,
  interceptCoachRequests,
  listCoachRequests,
  openNewChat,
  relaunchIntoChat,
  sendText,
  storeUsage,
  submitText,
  turnNetworkOff,
  waitForReplyCount,
} from './support.js';

const listSentTexts = (phone) =>
  listCoachRequests(phone).map(({ messages }) => messages.at(-1).text);

describe('acceptance check 8: coach offline', () => {
  test('shows "You\'re offline" below the message', async () => {
    await openNewChat(turnNetworkOff);

    await sendText('hello');

    expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  });

  test('keeps the message through a restart', async () => {
    const { phone } = await openNewChat(turnNetworkOff);
    await sendText('hello');

    await relaunchIntoChat(phone);

    expect(await screen.findByLabelText('You: hello')).toBeOnTheScreen();
  });

  test('Retry sends the message once', async () => {
    const { phone } = await openNewChat();
    interceptCoachRequests(phone, failRequest);
    await sendText('hello');
    await screen.findByText("You're offline");
    phone.interceptCalls(null);

    await pressButton('Retry');

    await waitForReplyCount(1);
    expect(listSentTexts(phone)).toEqual(['hello']);
  });

  test('two reconnects send each waiting message once, in order', async () => {
    const { phone } = await openNewChat(turnNetworkOff);
    await sendText('hello');
    await sendText('school is a lot');

    phone.device.network.setIsOnline(true);
    phone.device.network.emitReconnect();

    await waitForReplyCount(2);
    expect(listSentTexts(phone)).toEqual(['hello', 'school is a lot']);
  });
});

test('message 40 is answered once after its response is lost three times', async () => {
  const { phone } = await openNewChat(({ user }) => consumeServerQuota(user, 39));
  interceptCoachRequests(phone, (sendOriginal) => sendOriginal().then(failRequest));
  await sendText('hello');
  await screen.findByText("You're offline");
  await relaunchIntoChat(phone);
  await screen.findByText("You're offline");

  await pressButton('Retry');
  await screen.findByText("You're offline");
  phone.interceptCalls(null);
  await pressButton('Retry');

  await waitForReplyCount(1);
  expect(screen.getAllByLabelText(/^(You|Coach): /)).toHaveLength(2);
});

test('messages keep their order when the clock is set back', async () => {
  const { phone } = await openNewChat(turnNetworkOff);
  await sendText('first');
  await phone.setTime('2027-03-01T18:00:00+01:00');
  await sendText('second');

  phone.device.network.setIsOnline(true);

  await waitForReplyCount(2);
  expect(listSentTexts(phone)).toEqual(['first', 'second']);
});

test('a launch reads only the conversation that has a pending message', async () => {
  const { phone } = await openNewChat();
  await exchangeTexts('hello');
  await pressButton('Back');
  await pressButton('New conversation');
  interceptCoachRequests(phone, failRequest);
  await sendText('pending');
  await screen.findByText("You're offline");
  const readConversationIds = new Set();
  phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
    const match =
      name === 'files.readText' && path.match(/(messages|conversations\/all)\/([\w-]+)/);
    if (match) readConversationIds.add(match[2]);
    return runOriginal();
  });

  await launchApp(phone);

  await waitUntil(() => listSentTexts(phone).includes('pending'), 'the resent message');
  expect(readConversationIds.size).toBe(1);
});

test('a pending message of a deleted conversation is never sent', async () => {
  const { phone } = await openNewChat(turnNetworkOff);
  await sendText('deleted');
  await pressButtons('Back', /^Delete Talking/, 'Delete conversation');
  await screen.findByText("What's on your mind?");

  phone.device.network.setIsOnline(true);
  await pressButton('School is stressing me out');

  await waitForReplyCount(1);
  expect(listSentTexts(phone)).toEqual(['School is stressing me out']);
});

describe('daily limit', () => {
  test('shows the allowance from five left', async () => {
    await openNewChat(({ user }) => storeUsage(user, { messageCount: 34 }));

    await exchangeTexts('hello');

    expect(await screen.findByText('5 messages left today')).toBeOnTheScreen();
  });

  test('offers something else to try after a 429', async () => {
    await openNewChat(({ user }) => consumeServerQuota(user, 40));

    await sendText('hello');

    expect(await findButton('Write in your journal')).toBeOnTheScreen();
  });

  test('sends again on the next day', async () => {
    const { phone } = await openNewChat(({ user }) => storeUsage(user, { messageCount: 40 }));
    await submitText('hello');
    await screen.findByText(/You've used today's messages/);

    await phone.setTime('2027-03-02T00:01:00+01:00');
    await pressButton('Send');

    await waitForReplyCount(1);
    expect(listSentTexts(phone)).toEqual(['hello']);
  });
});

describe('subscription', () => {
  test('an expired user meets the Paywall on Send', async () => {
    await openNewChat(expireTrial);

    await submitText('hello');

    expect(await findButton('Restore purchases')).toBeOnTheScreen();
  });

  test('a 403 opens the Paywall', async () => {
    const { phone, user } = await openNewChat();
    await exchangeTexts('hello');
    await phone.apiControls.updateEntitlement(user.userId, { trialEndsAt: '2027-02-01T00:00:00Z' });

    await submitText('school is a lot');

    expect(await findButton('Restore purchases')).toBeOnTheScreen();
  });
});
