import { DAY_MS } from '@stillspark/core';

export default async function playSettingsScene(app) {
  const scrollToText = (text) => app.getText(text).evaluate((element) => element.scrollIntoView());

  await app.signInAs('new');
  await app.advanceTime(6 * DAY_MS);
  await scrollToText('See plans');
  await app.captureScreen('trial-notice');
  await app.advanceTime(2 * DAY_MS);
  await app.waitForText('Subscribe');
  await app.captureScreen('paywall');
  await app.setIsOnline(false);
  await app.pressButton('Subscribe');
  await app.captureScreen('paywall-offline');
  await app.setIsOnline(true);
  await app.pressButton('Retry');

  await app.pressButton('Settings');
  await app.getText('Premium is on').waitFor({ state: 'detached' });
  await app.captureScreen('settings');
  await scrollToText('Subscription');
  await app.captureScreen('settings-subscription');
  await app.pressButton('Control panel');
  await app.pressButton('Grace');
  await app.pressButton('Settings');
  await scrollToText('Payment not confirmed');
  await app.captureScreen('settings-grace');
  await app.pressButton('Privacy notice');
  await app.captureScreen('privacy-notice');
  await app.pressButton('Back');
  await app.pressButton('Focus areas');
  await app.captureScreen('focus-areas');
  await app.pressButton('Back');

  await app.pressButton('E-mail');
  await app.fillField('E-mail address', 'changed@stillspark.test');
  await app.captureScreen('change-address');
  await app.pressButton('Save');
  await app.waitForText("Confirm it's you");
  await app.captureScreen('reauthentication');
  await app.pressButton('Back');

  await app.pressButton('Sign out');
  await app.captureScreen('sign-out');
  await app.pressButton('Erase it from this phone');
  await app.captureScreen('erase');
  await app.pressButton('Back');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.captureScreen('delete-error');
  await app.setIsOnline(false);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete my account');
  await app.waitForText('Get started');
  await app.captureScreen('deletion-pending');
}
