import { screen, waitFor } from '@testing-library/react-native';

import { delayResponses, failRequest, interceptAllRequests } from '../../support/phoneFaults.js';
import {
  findButton,
  findHomeScreen,
  findWelcomeScreen,
  openTab,
  pressButton,
  signOut,
  submitSignIn,
} from '../support/actions.js';
import { createSignedInPhone, launchApp } from '../support/app.js';
import {
  createPhoneWithData,
  findStoredItems,
  findUserItems,
  launchWithData,
  readAuthorization,
  sendExternalRequest,
} from './support.js';

describe('launch', () => {
  test.each([
    ['is unreachable', failRequest],
    ['does not answer', () => new Promise(() => {})],
  ])('shows Home from the cache when the API %s', async (description, handleRequest) => {
    const { phone } = await createSignedInPhone();
    interceptAllRequests(phone, handleRequest);
    await launchApp(phone);

    expect(screen.getByText('0 sparks')).toBeOnTheScreen();
  });

  test('sends no request with a token that outlived a reinstall', async () => {
    const { phone } = await createSignedInPhone();
    phone.storedValues.clear();
    phone.requests.length = 0;
    await launchApp(phone);
    phone.device.appState.emitChange('active');
    await findWelcomeScreen();

    expect(phone.requests).toEqual([]);
  });
});

describe('after a 401', () => {
  async function launchAfterRequest(method, path) {
    const account = await createPhoneWithData();
    const originalFiles = new Map(account.phone.fileContents);
    await sendExternalRequest(account, method, path);
    const services = await launchApp(account.phone);
    await screen.findByText(/You've been signed out/);
    const user = services.session.getUserServices(account.user.userId);
    return { ...account, user, originalFiles };
  }

  test('signing in again shows the journal', async () => {
    await submitSignIn(await launchAfterRequest('POST', '/auth/signout'));
    await openTab('Journal');

    expect(await screen.findByText('A private entry')).toBeOnTheScreen();
  });

  test('signing in again applies each queued event once', async () => {
    const account = await launchAfterRequest('POST', '/auth/signout');
    await submitSignIn(account);
    await findHomeScreen();

    await waitFor(async () => {
      const { sparkEvents } = await account.user.account.fetchExport();
      expect(sparkEvents).toMatchObject([{ dedupeKey: 'journal:2027-03-01', amount: 5 }]);
    });
  });

  test('a deletion on the web erases no file', async () => {
    const { phone, originalFiles } = await launchAfterRequest('DELETE', '/account');

    expect(phone.fileContents).toEqual(originalFiles);
  });

  test('a deletion on the web offers an export', async () => {
    await launchAfterRequest('DELETE', '/account');

    expect(await findButton('Export my writing')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('keeps the writing for the same user', async () => {
    const account = await launchWithData();
    await signOut();
    await pressButton('Sign in');
    await submitSignIn(account);
    await openTab('Journal');

    expect(await screen.findByText('A private entry')).toBeOnTheScreen();
  });

  test('erases the writing on request', async () => {
    const account = await launchWithData();
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Erase it from this phone');
    await pressButton('Erase and sign out');

    await waitFor(() => expect(findUserItems(account)).toEqual([]));
  });
});

describe("a response that arrives after another user's sign-in", () => {
  async function switchUserDuringRequest(route) {
    const secondAccount = await createSignedInPhone();
    const firstAccount = await createPhoneWithData();
    const { phone } = firstAccount;
    const delay = delayResponses(phone, route);
    await launchApp(phone);
    await waitFor(() => expect(delay.responseCount).toBe(1));
    phone.interceptCalls(null);
    await signOut();
    await pressButton('Sign in');
    await submitSignIn(secondAccount);
    await findHomeScreen();
    delay.releaseResponses();
    await pressButton('Settings');
    await findButton(secondAccount.email);
    return { phone, firstAccount, secondAccount };
  }

  test('does not replace the stored account', async () => {
    const { phone, firstAccount } = await switchUserDuringRequest('GET /account');

    expect(findStoredItems(phone, [firstAccount.email])).toEqual([]);
  });

  test('adds no sparks to the second user', async () => {
    await switchUserDuringRequest('POST /spark-events');
    await pressButton('Back');

    expect(await screen.findByText('0 sparks')).toBeOnTheScreen();
  });

  test("sends no event with the second user's token", async () => {
    const { phone, secondAccount } = await switchUserDuringRequest('POST /spark-events');
    const authorization = readAuthorization(phone, secondAccount.user.userId);

    expect(phone.requests).not.toContainEqual(
      expect.objectContaining({
        headers: expect.objectContaining({ Authorization: authorization }),
        body: expect.stringContaining('journal:2027-03-01'),
      }),
    );
  });

  test("stores no event under the second user's keys", async () => {
    const { phone, secondAccount } = await switchUserDuringRequest('POST /spark-events');

    expect(findStoredItems(phone, ['journal:2027-03-01']).join()).not.toContain(
      secondAccount.user.userId,
    );
  });
});
