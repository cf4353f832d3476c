import { randomUUID } from 'node:crypto';

import { createApiControls } from '@stillspark/dev/apiControls.js';
import { extractMailLinks } from '@stillspark/dev/mailLinks.js';
import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  findControl,
  openTab,
  pressButton,
  pressControl,
  writeEntry,
} from '../support/actions.js';
import { requestedUrls, setIsConnected } from './native/network.js';
import { scheduledRequests } from './native/notifications.js';
import { storedValues } from './native/storage.js';
import { emitLink } from './native/system.js';
import { createAccount, getApiUrl, launchApp } from './support.js';

async function fillSignUpForm(email) {
  await launchApp();
  await pressButton('Get started');
  await fillField('Birth year', String(new Date().getFullYear() - 18));
  await pressButton('Continue');
  await pressButton('Continue');
  await fillField('E-mail address', email);
  await pressControl('checkbox', /privacy notice/);
}

async function signUp() {
  await fillSignUpForm(`${randomUUID()}@example.com`);
  await fillField('Password', 'correct horse battery');
  await pressButton('Create account');
  await pressControl('checkbox', 'Stress');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start free trial');
}

const findMailedLink = (email) =>
  waitFor(async () => {
    const messages = await createApiControls(getApiUrl()).fetchMail();
    return extractMailLinks(messages.find(({ to }) => to === email).text).appUrl;
  });

describe('a new user', () => {
  test('reads an entry after a relaunch', async () => {
    await signUp();
    await writeEntry('Still here tomorrow 🌙');

    await launchApp();
    await openTab('Journal');

    expect(await screen.findByText('Still here tomorrow 🌙')).toBeOnTheScreen();
  });

  test('gets the nightly reminder', async () => {
    await signUp();

    await waitFor(() =>
      expect([...scheduledRequests.values()]).toMatchObject([
        { trigger: { type: 'daily', hour: 21, minute: 0 } },
      ]),
    );
  });
});

test('a reinstalled app ignores the session that the keychain kept', async () => {
  await createAccount();
  storedValues.clear();

  await launchApp();

  expect(await findControl('button', 'Get started')).toBeOnTheScreen();
});

test('a singular count reads correctly without Intl.PluralRules', async () => {
  await createAccount();
  await launchApp();

  await writeEntry('Day one');

  expect(await screen.findByText('1 day in a row')).toBeOnTheScreen();
});

describe('a mailed link', () => {
  test('signs in from a cold start', async () => {
    const email = `${randomUUID()}@example.com`;
    await fillSignUpForm(email);
    await pressControl('radio', 'With a link');
    await pressButton('Create account');
    await screen.findByText('Check your e-mail');

    await launchApp({ initialUrl: await findMailedLink(email) });

    expect(await screen.findByText('What would you like help with?')).toBeOnTheScreen();
  });

  test('confirms the address in the running app', async () => {
    const { email } = await createAccount();
    await launchApp();

    emitLink({ url: await findMailedLink(email) });

    expect(await screen.findByText('Your address is confirmed')).toBeOnTheScreen();
  });
});

describe('the network', () => {
  test('carries requests to no host but the API', async () => {
    await createAccount();
    await launchApp();

    await writeEntry('Nobody else hears of this');

    expect(requestedUrls.filter((url) => !url.startsWith(getApiUrl()))).toEqual([]);
  });

  test('receives the queued sparks when it returns', async () => {
    await createAccount();
    setIsConnected(false);
    await launchApp();
    await writeEntry('Written in a tunnel');

    setIsConnected(true);

    await waitFor(() => expect(requestedUrls).toContain(`${getApiUrl()}/spark-events`));
  });

  test('confirms a deletion through a response without a body', async () => {
    await createAccount();
    await launchApp();
    await pressButton('Settings');
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
