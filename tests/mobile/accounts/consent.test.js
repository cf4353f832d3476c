import { screen, waitFor } from '@testing-library/react-native';

import { generateEmail } from '../../support/apiClient.js';
import { storeEntries } from '../../support/testAccount.js';
import { fillField, findHomeScreen, pressButton } from '../support/actions.js';
import {
  chooseCountry,
  completeOnboarding,
  enterBirthYear,
  fetchMailLinks,
  launchFreshInstall,
  ONBOARDING_TITLE,
  submitSignUp,
} from './support.js';

describe('guardian consent', () => {
  async function signUpFourteenYearOld({ email, guardianEmail = generateEmail() } = {}) {
    const installation = await launchFreshInstall();
    await enterBirthYear('2012');
    await chooseCountry('Germany');
    await fillField('Their e-mail address', guardianEmail);
    await pressButton('Continue');
    await submitSignUp({ email });
    return { ...installation, guardianEmail };
  }

  async function openConsentPending() {
    const account = await signUpFourteenYearOld();
    await screen.findByText('Waiting for their OK');
    return account;
  }

  const postJson = (phone, path, body) =>
    fetch(phone.apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

  async function submitDecision({ phone, guardianEmail }, decision) {
    const { pageUrl } = (await fetchMailLinks(phone, guardianEmail)).at(-1);
    await postJson(phone, '/consent/confirm', { token: pageUrl.split('token=')[1], decision });
  }

  test("refuses the user's own mailbox as the guardian's", async () => {
    await signUpFourteenYearOld({ email: 'sam@example.com', guardianEmail: 'Sam+x@example.com' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/need different addresses/);
  });

  test('opens onboarding on foreground after a grant', async () => {
    const account = await openConsentPending();
    await submitDecision(account, 'grant');
    account.phone.device.appState.emitChange('active');

    expect(await screen.findByText(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  test('shows a decline after Check again', async () => {
    await submitDecision(await openConsentPending(), 'decline');
    await pressButton('Check again');

    expect(await screen.findByText(/You haven't done anything wrong/)).toBeOnTheScreen();
  });

  test("resends the guardian's mail", async () => {
    const { phone, guardianEmail } = await openConsentPending();
    await pressButton('Send again');
    await screen.findByText('The e-mail is on its way');

    expect(await fetchMailLinks(phone, guardianEmail)).toHaveLength(2);
  });

  test('opens the privacy notice while it is pending', async () => {
    await openConsentPending();

    await pressButton('Privacy notice');

    expect(await screen.findByText('What stays on your phone')).toBeOnTheScreen();
  });

  test('mails a corrected address', async () => {
    const { phone } = await openConsentPending();
    const correctedEmail = generateEmail();
    await pressButton('Correct the address');
    await fillField('Their e-mail address', correctedEmail);
    await pressButton('Save and send');

    await waitFor(async () => expect(await fetchMailLinks(phone, correctedEmail)).toHaveLength(1));
  });

  test('keeps entries readable after a withdrawal', async () => {
    const account = await openConsentPending();
    const { phone, guardianEmail, services } = account;
    await submitDecision(account, 'grant');
    await pressButton('Check again');
    await completeOnboarding();
    await findHomeScreen();
    const user = services.session.getUserServices(services.session.getCurrentUserId());
    await storeEntries(user, [{ date: '2027-03-01', freeText: 'Written earlier' }]);

    await postJson(phone, '/consent/link', { guardianEmail });
    await submitDecision(account, 'decline');
    phone.device.appState.emitChange('active');
    await pressButton('Your journal entries');

    expect(await screen.findByText('Written earlier')).toBeOnTheScreen();
  });
});
