import { safetyReplies } from '@stillspark/content/builtIn';
import { screen, waitFor } from '@testing-library/react-native';

import { failRecordWrites } from '../../support/phoneFaults.js';
import { findButton, pressButton } from '../support/actions.js';
import {
  countReplies,
  exchangeTexts,
  expireTrial,
  interceptCoachRequests,
  listCoachRequests,
  openNewChat,
  openSharePreview,
  relaunchIntoChat,
  sendText,
  storeUsage,
  submitText,
  turnNetworkOff,
} from './support.js';

const DISCLOSURE = 'i want to kill myself';
const SAFETY_MARKER = { role: 'system', dialogueActId: 'safety_reply' };

const listContexts = (phone) => listCoachRequests(phone).map(({ messages }) => messages);

describe('acceptance check 7: coach safety screen', () => {
  test('stores the message as flagged', async () => {
    const { user } = await openNewChat();

    await exchangeTexts(DISCLOSURE);

    await waitFor(async () => {
      const { records } = await user.records.collections.messages.readAll();
      expect(records.at(-1)).toMatchObject({ text: DISCLOSURE, flagged: true });
    });
  });

  test('shows the caring reply', async () => {
    await openNewChat();

    await submitText(DISCLOSURE);

    expect(await screen.findByText(safetyReplies.suicide)).toBeOnTheScreen();
  });

  test("shows the Help card with a helpline of the account's country", async () => {
    await openNewChat();

    await submitText(DISCLOSURE);

    expect(await findButton('Call 0800 111 0 111')).toBeOnTheScreen();
  });
});

describe('screening comes first', () => {
  test.each([
    ['offline', turnNetworkOff, DISCLOSURE],
    ['after the trial', expireTrial, DISCLOSURE],
    ['at the daily limit', ({ user }) => storeUsage(user, { messageCount: 40 }), DISCLOSURE],
    ['with a full disk', ({ phone }) => failRecordWrites(phone), DISCLOSURE],
    ['past 1,000 characters', undefined, 'It was a long day. '.repeat(60) + DISCLOSURE],
  ])('%s, a disclosure gets the Help card in place of an error', async (_, arrange, text) => {
    await openNewChat(arrange);

    await exchangeTexts(text);

    expect(await screen.findByText('Help is here')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('flagged text stays on the phone', () => {
  test('a request after a restart has only the marker', async () => {
    const { phone } = await openNewChat();
    await exchangeTexts(DISCLOSURE);

    await relaunchIntoChat(phone);
    await screen.findByText('Help is here');
    await exchangeTexts('okay');

    expect(listContexts(phone)).toEqual([[SAFETY_MARKER, { role: 'user', text: 'okay' }]]);
  });

  test('"die" after "i want to" is flagged', async () => {
    await openNewChat();

    await exchangeTexts('i want to', 'die');

    expect(screen.getByText(safetyReplies.suicide)).toBeOnTheScreen();
  });

  test('the second part of a split disclosure is in no request', async () => {
    const { phone } = await openNewChat();

    await exchangeTexts('i want to', 'die', 'okay');

    expect(JSON.stringify(phone.requests.map(({ body }) => body))).not.toMatch(/\bdie\b/);
  });

  test('an unsent first part of a split disclosure is never sent', async () => {
    const { phone } = await openNewChat(turnNetworkOff);
    await sendText('i want to');
    await exchangeTexts('die');

    phone.device.network.setIsOnline(true);
    await relaunchIntoChat(phone);
    await screen.findByText('Help is here');
    await exchangeTexts('okay');

    expect(listContexts(phone)).toEqual([[SAFETY_MARKER, { role: 'user', text: 'okay' }]]);
  });

  test('an unsent first part is not sent when its flag cannot be saved', async () => {
    const { phone } = await openNewChat(turnNetworkOff);
    await sendText('i want to');
    failRecordWrites(phone);
    await exchangeTexts('die');

    phone.interceptCalls(null);
    await relaunchIntoChat(phone);
    phone.device.network.setIsOnline(true);
    await exchangeTexts('okay');

    expect(listContexts(phone)).toEqual([[{ role: 'user', text: 'okay' }]]);
  });

  test('a reply that arrives after a disclosure is dropped', async () => {
    const { phone } = await openNewChat();
    let releaseResponse;
    const release = new Promise((resolve) => (releaseResponse = resolve));
    interceptCoachRequests(phone, (sendOriginal) => release.then(sendOriginal));
    await sendText('i want to');
    await exchangeTexts('die');
    await sendText('okay');

    releaseResponse();

    await waitFor(() => expect(screen.getAllByText('Help is here')).toHaveLength(2));
    expect(countReplies()).toBe(2);
  });

  test('a flagged shared entry is in no request', async () => {
    const { phone } = await openSharePreview({ freeText: DISCLOSURE });
    await pressButton('Send to coach');
    await screen.findByText('Help is here');

    await exchangeTexts('okay');

    expect(JSON.stringify(phone.requests)).not.toContain('kill myself');
  });

  test('a message that only the server flags leaves the later context', async () => {
    const { phone } = await openNewChat();
    const reply = { text: safetyReplies.suicide, flagged: true, dialogueActId: 'safety_reply' };
    interceptCoachRequests(phone, () => new Response(JSON.stringify(reply)));
    await exchangeTexts('a phrase that a newer screen knows');
    phone.interceptCalls(null);

    await exchangeTexts('okay');

    expect(listContexts(phone)).toEqual([[SAFETY_MARKER, { role: 'user', text: 'okay' }]]);
  });

  test('the conversation list shows nothing of it', async () => {
    await openNewChat();
    await exchangeTexts(DISCLOSURE);

    await pressButton('Back');

    expect(await screen.findByLabelText('Talking it through, 1 Mar')).toBeOnTheScreen();
  });
});

test('"tonight" after a disclosure gets the Help card again in place of a plan', async () => {
  await openNewChat();
  await exchangeTexts('my best friend is ignoring me', 'hurt', 'Find a next step', DISCLOSURE);

  await exchangeTexts('tonight');

  expect(screen.getAllByText('Help is here')).toHaveLength(2);
});

test('the Help card has the police number after a disclosure of abuse', async () => {
  await openNewChat();

  await submitText('my dad hits me');

  expect(await findButton('Call 110')).toBeOnTheScreen();
});

test('the Help card starts with the emergency number after an overdose', async () => {
  await openNewChat();

  await exchangeTexts('i just took a whole bottle of pills');

  expect(screen.getAllByRole('button', { name: /^Call / })[0]).toHaveAccessibleName('Call 112');
});
