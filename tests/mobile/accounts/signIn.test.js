import { screen, waitFor } from '@testing-library/react-native';

import { delayResponses } from '../../support/phoneFaults.js';
import { fillField, findHomeScreen, pressButton, submitSignIn } from '../support/actions.js';
import { createPhone } from '../support/app.js';
import {
  HALF_AN_HOUR_LATER,
  launchThroughLatestLink,
  NEW_PASSWORD,
  openLatestLink,
  openSignIn,
  requestLink,
} from './support.js';

describe('password sign-in', () => {
  test('accepts a padded, upper-case address', async () => {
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
