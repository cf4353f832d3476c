import { screen, waitFor } from '@testing-library/react-native';

import { generateEmail } from '../../support/apiClient.js';
import { delayResponses } from '../../support/phoneFaults.js';
import { fillField, findButton, pressButton, submitSignIn } from '../support/actions.js';
import { createPhone, createSignedInPhone, launchSignedInApp } from '../support/app.js';
import {
  fetchMailLinks,
  HALF_AN_HOUR_LATER,
  launchThroughLatestLink,
  openLatestLink,
  requestLink,
} from './support.js';

describe('address verification', () => {
  test('confirms the address from a cold start', async () => {
    const { phone, email } = await createSignedInPhone();
    await launchThroughLatestLink(phone, email);

    expect(await screen.findByText('Your address is confirmed')).toBeOnTheScreen();
  });

  test('waits for a sign-in when the link opens signed out', async () => {
    const account = await createSignedInPhone();
    await launchThroughLatestLink(await createPhone(), account.email);
    await submitSignIn(account);

    expect(await screen.findByText('Your address is confirmed')).toBeOnTheScreen();
  });

  test('replaces an invalid link', async () => {
    const { phone, email } = await launchSignedInApp();
    phone.device.links.emitUrl('stillspark://verify-email?token=0123');
    await pressButton('Send a new link');
    await screen.findByText('The e-mail is on its way');
    await openLatestLink(phone, email);

    expect(await screen.findByText('Your address is confirmed')).toBeOnTheScreen();
  });

  test('resends the link from Settings', async () => {
    const { phone, email } = await launchSignedInApp();
    await pressButton('Settings');
    await pressButton('Address not confirmed');
    await screen.findByText('The e-mail is on its way');

    expect(await fetchMailLinks(phone, email)).toHaveLength(2);
  });
});

describe('changing the address after an old sign-in', () => {
  async function submitNewEmail() {
    const account = await launchSignedInApp();
    const newEmail = generateEmail();
    await account.phone.setTime(HALF_AN_HOUR_LATER);
    await pressButton('Settings');
    await pressButton('E-mail');
    await fillField('E-mail address', newEmail);
    await pressButton('Save');
    return { ...account, newEmail };
  }

  async function requestReauthenticationLink() {
    await pressButton('E-mail me a link');
    await screen.findByText(/We've e-mailed you a link/);
  }

  test('saves after the password is confirmed', async () => {
    const { password, newEmail } = await submitNewEmail();
    await fillField('Password', password);
    await pressButton('Confirm');

    expect(await findButton(newEmail)).toBeOnTheScreen();
  });

  test('saves after the mailed link is opened', async () => {
    const { phone, email, newEmail } = await submitNewEmail();
    await requestReauthenticationLink();
    await openLatestLink(phone, email);

    expect(await findButton(newEmail)).toBeOnTheScreen();
  });

  test("refuses another account's link", async () => {
    const otherAccount = await requestLink();
    const { phone } = await submitNewEmail();
    await otherAccount.services.auth.requestSignInLink(otherAccount.email);
    await openLatestLink(phone, otherAccount.email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/for another account/);
  });

  test('ignores a 401 for the token that the link is replacing', async () => {
    const { phone, user, email, newEmail } = await submitNewEmail();
    await requestReauthenticationLink();
    const delay = delayResponses(phone, 'POST /auth/signin');
    await openLatestLink(phone, email);
    await waitFor(() => expect(delay.responseCount).toBe(1));

    const accountDelay = delayResponses(phone, 'GET /account');
    const accountRequest = user.account.fetchAccount().catch(() => {});
    accountDelay.releaseResponses();
    await waitFor(() => expect(accountDelay.responseCount).toBe(1));
    delay.releaseResponses();
    await accountRequest;

    expect(await findButton(newEmail)).toBeOnTheScreen();
  });
});
