import { screen, waitFor } from '@testing-library/react-native';

import { fillField, findControl, pressButton } from '../support/actions.js';
import { createPhone, createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';
import {
  createEmail,
  delayResponses,
  fetchLatestAppUrl,
  fetchMailLinks,
  findHomeScreen,
  NEW_PASSWORD,
  openLatestLink,
  submitSignIn,
} from './support.js';

// Later than both the lifetime of a sign-in link and the limit for a recent sign-in.
const HALF_AN_HOUR_LATER = '2027-03-01T19:30:00+01:00';

/** Opens Sign in on a new phone, and returns it with the credentials of an existing account. */
async function openSignIn() {
  const { email, password } = await createSignedInPhone();
  const phone = await createPhone();
  const services = await launchApp(phone);
  await pressButton('Sign in');
  return { phone, services, email, password };
}

async function requestLink({ isPasswordReset = false } = {}) {
  const account = await openSignIn();
  await fillField('E-mail address', account.email);
  if (isPasswordReset) await pressButton('Forgot password?');
  await pressButton('E-mail me a link');
  await screen.findByText('Check your e-mail');
  return account;
}

async function launchThroughLatestLink(phone, email) {
  phone.device.links.initialUrl = await fetchLatestAppUrl(phone, email);
  return launchApp(phone);
}

describe('password sign-in', () => {
  test('ignores the case and padding of the address', async () => {
    const { email, password } = await openSignIn();
    await submitSignIn({ email: ` ${email.toUpperCase()} `, password });

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('reports a wrong password inline', async () => {
    const { email } = await openSignIn();
    await submitSignIn({ email, password: 'wrong password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/don't match/);
  });

  test('shows the password on request', async () => {
    await openSignIn();
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-in link', () => {
  test('signs in from a cold start', async () => {
    const { phone, email } = await requestLink();
    await launchThroughLatestLink(phone, email);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('survives a mistyped address on a phone that did not request it', async () => {
    const { email } = await requestLink();
    await launchThroughLatestLink(await createPhone(), email);
    await fillField('E-mail address', `x${email}`);
    await pressButton('Sign in');
    await screen.findByText("That link didn't work");
    await fillField('E-mail address', email);
    await pressButton('Try it with this address');

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('is redeemed once when it arrives twice', async () => {
    const { phone, email } = await requestLink();
    const delay = delayResponses(phone, 'POST /auth/signin');
    await openLatestLink(phone, email);
    await waitFor(() => expect(delay.responseCount).toBe(1));
    await openLatestLink(phone, email);
    delay.releaseResponses();
    await findHomeScreen();

    expect(phone.requests.filter(({ path }) => path === '/auth/signin')).toHaveLength(1);
  });

  test('replaces an expired link', async () => {
    const { phone, email } = await requestLink();
    await phone.setTime(HALF_AN_HOUR_LATER);
    await openLatestLink(phone, email);
    await pressButton('Send a new link');
    await screen.findByText('Check your e-mail');
    await openLatestLink(phone, email);

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('sets a new password after "Forgot password", across a restart', async () => {
    const { phone, email } = await requestLink({ isPasswordReset: true });
    const { auth } = await launchThroughLatestLink(phone, email);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save');
    await findHomeScreen();

    expect(await auth.signIn({ email, password: NEW_PASSWORD })).toHaveProperty('sessionToken');
  });
});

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
    const newEmail = createEmail();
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

    expect(await findControl('button', newEmail)).toBeOnTheScreen();
  });

  test('saves after the mailed link is opened', async () => {
    const { phone, email, newEmail } = await submitNewEmail();
    await requestReauthenticationLink();
    await openLatestLink(phone, email);

    expect(await findControl('button', newEmail)).toBeOnTheScreen();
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

    expect(await findControl('button', newEmail)).toBeOnTheScreen();
  });
});
