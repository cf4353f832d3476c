import { createBillingService } from '@stillspark/mobile/src/services/billingService.js';
import { screen, waitFor } from '@testing-library/react-native';

import { interceptRequests } from '../../support/phoneFaults.js';
import { storeEntries } from '../../support/testAccount.js';
import {
  findButton,
  findControl,
  findHomeScreen,
  openTab,
  pressButton,
  pressControl,
} from '../support/actions.js';
import { createSignedInPhone, launchApp, launchSignedInApp } from '../support/app.js';

const AFTER_TRIAL_END = '2027-03-08T19:30:00+01:00';
const PAYWALL_TITLE = 'Stillspark Premium';

/** Launches after the trial's end, and waits for the Paywall that opens by itself. */
async function launchAfterTrial(serviceOverrides) {
  const { phone, user } = await createSignedInPhone();
  await storeEntries(user, [{ date: '2027-03-01', freeText: 'From the trial' }]);
  await phone.setTime(AFTER_TRIAL_END);
  await launchApp(phone, serviceOverrides);
  await findButton('Subscribe');
  return phone;
}

describe('acceptance check 9: entitlement expiry', () => {
  beforeEach(async () => {
    await launchAfterTrial();
    await pressButton('Close');
  });

  test('opens the Paywall for a premium course', async () => {
    await openTab('Courses');
    await pressButton('Out of your head');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('keeps past entries available', async () => {
    await openTab('Journal');

    expect(await screen.findByText('From the trial')).toBeOnTheScreen();
  });
});

describe('end of the trial', () => {
  test('shows no notice three days before', async () => {
    const { phone } = await createSignedInPhone();
    await phone.setTime('2027-03-05T19:30:00+01:00');
    await launchApp(phone);

    expect(screen.queryByText(/Your free trial ends/)).toBeNull();
  });

  test('shows a notice on Home two days before', async () => {
    const { phone } = await launchSignedInApp();
    await phone.setTime('2027-03-06T19:30:00+01:00');

    expect(await screen.findByText(/Your free trial ends on Monday/)).toBeOnTheScreen();
  });

  test('opens the Paywall only once', async () => {
    await launchApp(await launchAfterTrial());
    await findHomeScreen();

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  });

  test('opens the Paywall only after the editor has closed', async () => {
    const { phone } = await launchSignedInApp();
    await pressButton('Write');
    await phone.setTime(AFTER_TRIAL_END);
    await findButton('Save');
    await pressButton('Close');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('returns to Home from Settings', async () => {
    await launchSignedInApp();
    await pressButton('Settings');
    await pressButton('See plans');
    await pressButton('Subscribe');

    expect(await findHomeScreen()).toBeOnTheScreen();
  });

  test('activates the chosen plan', async () => {
    await launchAfterTrial();
    await pressControl('radio', 'Annual');
    await pressButton('Subscribe');
    await pressButton('Settings');

    expect(await screen.findByText('Premium, annual')).toBeOnTheScreen();
  });

  test.each([
    ['offline', "You're offline"],
    ['refused', /didn't accept the payment/],
  ])('reports the store failure %s', async (failure, expectedText) => {
    const phone = await launchAfterTrial();
    phone.billing.setFailure(failure);
    await pressButton('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  test('explains that the production service has no store', async () => {
    await launchAfterTrial({ billing: createBillingService() });
    await pressButton('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(/aren't available in this version/);
  });

  test('charges once when the receipt reaches the server only on retry', async () => {
    const phone = await launchAfterTrial();
    interceptRequests(phone, 'POST /entitlement/sync', () => Promise.reject(new TypeError()));
    await pressButton('Subscribe');
    await screen.findByText("You're offline");
    phone.interceptCalls(null);
    await pressButton('Retry');
    await findHomeScreen();

    expect(phone.billing.purchasedPlanIds).toEqual(['monthly']);
  });

  test.each([
    ['trial', 'Monthly, €1.99 for the first month, Then €4.99 a month'],
    ['expired', 'Monthly, €4.99 a month'],
  ])('in the store state %s, offers "%s"', async (state, expectedLabel) => {
    const { phone } = await launchSignedInApp();
    phone.billing.setState(state);
    await pressButton('Settings');
    await pressButton('See plans');

    expect(await findControl('radio', 'Monthly')).toHaveAccessibleName(expectedLabel);
  });
});

describe('Restore purchases', () => {
  test("activates the store's subscription", async () => {
    const phone = await launchAfterTrial();
    phone.billing.setState('active');
    await pressButton('Restore purchases');
    await pressButton('Settings');

    expect(await screen.findByText('Premium, monthly')).toBeOnTheScreen();
  });

  test('says when the store has no subscription', async () => {
    await launchAfterTrial();
    await pressButton('Restore purchases');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no current subscription/);
  });
});

describe('Settings', () => {
  async function mirrorStoreState(state) {
    const phone = await launchAfterTrial();
    await pressButton('Close');
    await pressButton('Settings');
    phone.billing.setState(state);
    phone.device.appState.emitChange('active');
    return phone;
  }

  test("shows the trial's end date", async () => {
    await launchSignedInApp();
    await pressButton('Settings');

    expect(await screen.findByText('Ends on 8 March 2027')).toBeOnTheScreen();
  });

  test.each([
    ['active', 'Renews on 7 April 2027'],
    ['grace', /You keep Premium until 14 March 2027/],
    ['expired', 'Your subscription ended on 7 March 2027'],
  ])('shows the store state %s after a foreground', async (state, expectedText) => {
    await mirrorStoreState(state);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the store's subscriptions page", async () => {
    const phone = await mirrorStoreState('active');
    await pressButton('Manage subscription');

    await waitFor(() =>
      expect(phone.device.links.openedUrls[0]).toMatch(/account\/subscriptions$/),
    );
  });
});
