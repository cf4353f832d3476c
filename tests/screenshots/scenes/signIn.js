import { DAY_MS } from '@stillspark/core';

const EMAIL = 'new@stillspark.test';

export default async function playSignInScene(app) {
  const openUrl = (url) =>
    app.page.evaluate((value) => globalThis.devServices.device.links.emitUrl(value), url);

  await app.waitForText('Get started');
  await openUrl('stillspark://signin?token=0123');
  await app.fillField('E-mail address', EMAIL);
  await app.captureScreen('link-address');
  await app.pressButton('Sign in');
  await app.waitForText("That link didn't work");
  await app.captureScreen('link-expired');
  await app.pressButton('Back');

  await app.pressButton('Sign in');
  await app.captureScreen('form');
  await app.fillField('E-mail address', EMAIL);
  await app.fillField('Password', 'wrong password');
  await app.pressButton('Sign in');
  await app.page.getByRole('alert').waitFor();
  await app.captureScreen('form-error');
  await app.pressButton('Forgot password?');
  await app.captureScreen('forgot-password');
  await app.pressButton('E-mail me a link');
  await app.waitForText('Check your e-mail');
  await app.captureScreen('link-sent');
  await app.pressButton('Control panel');
  await app.page.getByRole('button', { name: 'Open in the app' }).first().click();
  await app.pressButton('Control panel');
  await app.waitForText('Choose a new password');
  await app.captureScreen('new-password');

  await openUrl('stillspark://verify-email?token=0123');
  await app.waitForText('Your address is confirmed');
  await app.captureScreen('address-confirmed');
  await app.signInAs('history');
  await openUrl('stillspark://verify-email?token=0123');
  await app.waitForText('Send a new link');
  await app.captureScreen('address-link-expired');

  await app.advanceTime(91 * DAY_MS);
  await app.setIsOnline(true);
  await app.waitForText('Welcome back');
  await app.captureScreen('session-expired');
}
