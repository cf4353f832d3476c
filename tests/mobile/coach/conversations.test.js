import { MINUTE_MS } from '@stillspark/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitUntil } from '../../support/waitUntil.js';
import {
  fillField,
  findButton,
  findControl,
  pressButton,
  pressButtons,
} from '../support/actions.js';
import {
  exchangeTexts,
  interceptCoachRequests,
  listCoachRequests,
  openNewChat,
  relaunchIntoChat,
  storeUsage,
  submitText,
  waitForReplyCount,
} from './support.js';

const listFiles = (phone, pattern) =>
  [...phone.fileContents.keys()].filter((path) => pattern.test(path));

test.each([
  ['School is stressing me out', 'School'],
  ['I argued with my friend', 'Friends'],
  ["I can't stop overthinking", 'Overthinking'],
])('the opener "%s" starts a conversation titled %s', async (opener, expectedTitle) => {
  await openNewChat();
  await pressButton('Back');

  await pressButton(opener);

  expect(await findControl('heading', expectedTitle)).toBeOnTheScreen();
});

test('a quick reply is sent as a message', async () => {
  const { phone } = await openNewChat();
  await exchangeTexts('my best friend is ignoring me', 'hurt');

  await pressButton('Find a next step');

  await waitForReplyCount(3);
  expect(listCoachRequests(phone)[2].messages.at(-1).text).toBe('Find a next step');
});

test('a suggestion card opens its tip', async () => {
  const { phone } = await openNewChat();
  const reply = { text: 'Ready?', flagged: false, suggestion: { type: 'tip', id: 'exam-nerves' } };
  interceptCoachRequests(phone, () => new Response(JSON.stringify(reply)));
  await exchangeTexts('hello');

  await pressButton('Exam nerves');

  expect(await findButton('Breathe for 60 seconds')).toBeOnTheScreen();
});

test('suggests a break after an hour of chat', async () => {
  await openNewChat(({ phone, user }) => {
    const now = phone.device.clock.getNow();
    return storeUsage(user, { chatStartedAt: now - 60 * MINUTE_MS, lastReplyAt: now - MINUTE_MS });
  });

  await exchangeTexts('hello');

  expect(await screen.findByText(/a good moment for a break/)).toBeOnTheScreen();
});

describe('composer', () => {
  test.each([
    ['a blank message', ' \n', 'Write something first.'],
    ['1,001 characters', 'a'.repeat(1001), /up to 1,000 characters/],
  ])('refuses %s', async (description, text, expectedError) => {
    await openNewChat();

    await submitText(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  test('keeps the text of a refused message', async () => {
    await openNewChat();

    await submitText('a'.repeat(1001));

    await screen.findByRole('alert');
    expect(screen.getByText('1,001 of 1,000 characters')).toBeOnTheScreen();
  });

  test('sends 1,000 emoji', async () => {
    const { phone } = await openNewChat();

    await exchangeTexts('🙂'.repeat(1000));

    expect(listCoachRequests(phone)[0].messages[0].text).toHaveLength(2000);
  });

  test('keeps its text when an opener starts the conversation', async () => {
    await openNewChat();
    await fillField('Message', 'half a thought');

    await pressButton('School is stressing me out');
    await waitForReplyCount(1);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('half a thought');
  });

  test('restores its draft after a restart', async () => {
    const { phone, user } = await openNewChat();
    await exchangeTexts('hello');
    await fillField('Message', 'half a thought');
    await user.drafts.flushDrafts();

    await relaunchIntoChat(phone);

    expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  async function openChatWithDraft() {
    const { phone } = await openNewChat();
    await exchangeTexts('hello zebra-marker');
    await fillField('Message', 'draft zebra-marker');
    await waitUntil(() => listFiles(phone, /drafts/).length === 1, 'the draft file');
    return phone;
  }

  test('holds no text in the clear', async () => {
    const phone = await openChatWithDraft();

    expect(JSON.stringify([...phone.fileContents, ...phone.storedValues])).not.toContain('zebra-');
  });

  test.each([
    [/^Delete .* from 1 Mar/, 'Delete conversation'],
    ['Clear all', 'Delete all conversations'],
  ])('has no file of the chat after %s, "%s"', async (actionName, confirmationName) => {
    const phone = await openChatWithDraft();

    await pressButtons('Back', actionName, confirmationName);

    await waitFor(() => expect(listFiles(phone, /conversations|messages|drafts/)).toEqual([]));
  });

  test('a long chat is decrypted one page at a time', async () => {
    const { phone } = await openNewChat(({ user }) => {
      const conversation = { id: 'long', title: 'School', createdAt: '2027-03-01T12:00:00Z' };
      const messages = Array.from({ length: 200 }, (_, index) => ({
        id: `${1000 + index}`,
        conversationId: 'long',
        role: 'user',
        text: `Message ${index}`,
      }));
      return user.coach.saveMessages(conversation, messages);
    });
    let readCount = 0;
    phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
      if (name === 'files.readText' && path.includes('/messages/')) readCount += 1;
      return runOriginal();
    });
    await relaunchIntoChat(phone, 'School');

    fireEvent(await screen.findByText('Message 199'), 'endReached');

    await waitFor(() => expect(readCount).toBe(80));
  });
});
