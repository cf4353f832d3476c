import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';

import { forkApiServer } from '../../support/forkApiServer.js';
import { interceptRequests } from '../../support/phoneFaults.js';
import { storeEntries } from '../../support/testAccount.js';
import { fillField, openTab, pressButton } from '../support/actions.js';
import { createSignedInPhone, launchApp } from '../support/app.js';

let server;

// A test file that imports this module talks to the real dialogue engine.
beforeAll(async () => {
  server = await forkApiServer(['--real-coach']);
});
afterAll(() => server.stopServer());

/** Runs `arrange({ phone, user })` for a new account, then launches the app. */
async function launchArrangedApp(arrange) {
  const account = await createSignedInPhone({ apiUrl: server.url });
  await arrange?.(account);
  const { session } = await launchApp(account.phone);
  return { ...account, user: session.getUserServices(account.user.userId) };
}

export async function openNewChat(arrange) {
  const account = await launchArrangedApp(arrange);
  await openTab('Coach');
  await pressButton('New conversation');
  await screen.findByLabelText('Message');
  return account;
}

export async function openSharePreview(entryFields) {
  const account = await launchArrangedApp(({ user }) =>
    storeEntries(user, [{ date: '2027-03-01', ...entryFields }]),
  );
  await openTab('Journal');
  await pressButton('Mon 1');
  await pressButton('Share with coach');
  return account;
}

export async function relaunchIntoChat(phone, title = 'Talking it through') {
  await launchApp(phone);
  await openTab('Coach');
  await pressButton(title);
}

export async function submitText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

/** Submits `text`, and waits for its bubble. */
export async function sendText(text) {
  await submitText(text);
  await screen.findByLabelText(`You: ${text}`);
}

export const countReplies = () => screen.queryAllByLabelText(/^Coach: /).length;

export const waitForReplyCount = (replyCount) =>
  waitFor(() => expect(countReplies()).toBe(replyCount));

/** Sends each of `texts` after the reply to the one before. */
export async function exchangeTexts(...texts) {
  for (const text of texts) {
    const replyCount = countReplies();
    await submitText(text);
    await waitForReplyCount(replyCount + 1);
  }
}

export const listCoachRequests = (phone) =>
  phone.requests
    .filter(({ path }) => path === '/coach/messages')
    .map(({ body }) => JSON.parse(body));

/** Routes the coach's requests through `handleRequest(sendOriginal)`. */
export function interceptCoachRequests(phone, handleRequest) {
  interceptRequests(phone, 'POST /coach/messages', handleRequest);
}

/** Uses up `messageCount` messages on the server, as another phone would. */
export async function consumeServerQuota(user, messageCount) {
  for (let index = 0; index < messageCount; index += 1) {
    await user.coach.requestReply({
      messageId: randomUUID(),
      messages: [{ role: 'user', text: 'hi' }],
    });
  }
}

export const storeUsage = (user, fields) =>
  user.coach.updateUsage(() => ({ localDate: '2027-03-01', ...fields }));

export async function expireTrial({ phone, user }) {
  await user.settings.updateSettings({ hasSeenTrialEndPaywall: true });
  await phone.setTime('2027-03-09T19:00:00+01:00');
}

export const turnNetworkOff = ({ phone }) => phone.device.network.setIsOnline(false);
