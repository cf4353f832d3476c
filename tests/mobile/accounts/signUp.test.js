import { screen } from '@testing-library/react-native';

import { generateEmail } from '../../support/apiClient.js';
import {
  fillField,
  findButton,
  findHomeScreen,
  findWelcomeScreen,
  pressButton,
  pressControl,
} from '../support/actions.js';
import { createSignedInPhone } from '../support/app.js';
import {
  chooseCountry,
  completeOnboarding,
  enterBirthYear,
  launchFreshInstall,
  ONBOARDING_TITLE,
  openLatestLink,
  openSignUp,
  submitSignUp,
} from './support.js';

describe('acceptance check 1: age gate block', () => {
  beforeEach(async () => {
    await launchFreshInstall();
    await enterBirthYear('2015');
  });

  test('shows the under-13 message for birth year 2015', async () => {
    expect(await screen.findByText('Stillspark is for ages 13 and up')).toBeOnTheScreen();
  });

  test('offers no way on to sign-up', () => {
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

describe('acceptance check 2: trial starts without a card', () => {
  async function onboardSixteenYearOld() {
    const installation = await launchFreshInstall();
    await enterBirthYear('2011');
    await chooseCountry('Germany');
    await pressControl('radio', 'Yes');
    await pressButton('Continue');
    await submitSignUp();
    await completeOnboarding();
    await findHomeScreen();
    return installation;
  }

  test('starts a trial that ends in 7 days', async () => {
    const { services } = await onboardSixteenYearOld();

    expect(services.session.getState().account.entitlement).toMatchObject({
      state: 'trial',
      trialEndsAt: expect.stringMatching(/^2027-03-08T18:0/),
    });
  });

  test('shows no payment form', async () => {
    await onboardSixteenYearOld();

    expect(screen.queryByText('Stillspark Premium')).toBeNull();
  });
});

describe('age gate', () => {
  test('refuses a two-digit year', async () => {
    await launchFreshInstall();
    await enterBirthYear('10');

    expect(await screen.findByRole('alert')).toHaveTextContent(/all four digits/);
  });

  test("preselects the country of the device's region", async () => {
    await launchFreshInstall();
    await enterBirthYear('2010');

    expect(await findButton('Country, United Kingdom')).toBeOnTheScreen();
  });

  test('offers a 12-year-old the helplines of the chosen country', async () => {
    await launchFreshInstall();
    await enterBirthYear('2014');
    await chooseCountry('Germany');
    await pressControl('radio', 'Not yet');
    await pressButton('Continue');

    await pressButton('Find a helpline');

    expect(await screen.findByText('Nummer gegen Kummer')).toBeOnTheScreen();
  });

  test("returns to the previous answer on Android's back button", async () => {
    const { phone } = await launchFreshInstall();
    await enterBirthYear('2010');
    phone.device.pressBackButton();

    expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('2010');
  });
});

describe('sign-up', () => {
  test.each([
    ['a malformed address', { email: 'sam@example' }, /Check it for typos/],
    ['a short password', { password: 'seven77' }, 'Use at least 8 characters.'],
  ])('refuses %s', async (description, fields, expectedText) => {
    await launchFreshInstall();
    await openSignUp();
    await submitSignUp(fields);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  test('refuses a registered address, ignoring case or spaces', async () => {
    const { email } = await createSignedInPhone();
    await launchFreshInstall();
    await openSignUp();
    await submitSignUp({ email: ` ${email.toUpperCase()} ` });

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });

  test('requires the privacy notice', async () => {
    await launchFreshInstall();
    await openSignUp();
    await fillField('E-mail address', generateEmail());
    await pressControl('radio', 'With a link');
    await pressButton('Create account');

    expect(await screen.findByRole('alert')).toHaveTextContent('Tick the box to carry on.');
  });

  test('keeps the form for a retry when offline', async () => {
    const { phone } = await launchFreshInstall();
    phone.device.network.setIsOnline(false);
    await openSignUp();
    await submitSignUp();
    await screen.findByText("You're offline");
    phone.device.network.setIsOnline(true);
    await pressButton('Create account');

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('reaches onboarding through the mailed link without a password', async () => {
    const { phone } = await launchFreshInstall();
    const email = generateEmail();
    await openSignUp();
    await submitSignUp({ email, password: null });
    await screen.findByText('Check your e-mail');
    await openLatestLink(phone, email);

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  beforeEach(async () => {
    await launchFreshInstall();
    await openSignUp();
    await submitSignUp();
    await screen.findByText(ONBOARDING_TITLE);
  });

  test.each([
    [[], 'Pick at least one.'],
    [['Stress', 'Overthinking', 'Confidence', 'Emotions'], /Keep it to three/],
  ])('refuses the focus areas %j', async (focusAreas, expectedText) => {
    for (const focusArea of focusAreas) await pressControl('checkbox', focusArea);
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  test('allows deleting the account before the trial starts', async () => {
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test('allows signing out', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out and keep it');

    expect(await findWelcomeScreen()).toBeOnTheScreen();
  });
});
