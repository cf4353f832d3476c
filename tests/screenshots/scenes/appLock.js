import { DAY_MS } from '@stillspark/core';
import { testLogins } from '@stillspark/dev/testLogins.js';

const PIN = '271828';

export default async function playAppLockScene(app) {
  async function enterDigits(digits) {
    for (const digit of digits) await app.pressButton(digit);
  }

  await app.signInAs('new');
  await app.pressButton('Write');
  await app.fillField('Anything else?', 'The presentation was fine in the end.');
  await app.pressButton('Save');
  await app.openTab('Journal');
  await app.waitForText('Add a PIN');
  await app.captureScreen('offer');
  await app.pressButton('Add a PIN');
  await app.captureScreen('choose-pin');
  await enterDigits(PIN + PIN.slice(0, 3));
  await app.captureScreen('confirm-pin');
  await enterDigits(PIN.slice(3));

  await app.openTab('Home');
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Use face or fingerprint');
  await app.captureScreen('check');
  await enterDigits(PIN);
  await app.captureScreen('enable-biometrics');
  await app.pressButton('Turn on');
  await app.getControl('button', 'Turn off app lock').scrollIntoViewIfNeeded();
  await app.captureScreen('settings');
  await app.pressButton('Turn off app lock');
  await app.waitForText('Turn off app lock?');
  await app.captureScreen('remove');

  await app.page.evaluate(() => {
    const { appState, biometrics } = globalThis.devServices.device;
    biometrics.isMatch = false;
    appState.emitChange('background');
  });
  await app.captureScreen('cover');
  await app.advanceTime(DAY_MS);
  await app.page.evaluate(() => globalThis.devServices.device.appState.emitChange('active'));
  await enterDigits('000000');
  await app.captureScreen('wrong-pin');

  await app.pressButton('Forgot your PIN?');
  await app.captureScreen('reset');
  await app.fillField('Password', testLogins.find(({ id }) => id === 'new').password);
  await app.pressButton('Confirm');
  await enterDigits('000000'.repeat(4));
  await app.captureScreen('reset-pending');
  await app.advanceTime(DAY_MS);
  await app.setIsOnline(false);
  await app.pressButton('Reset my PIN');
  await app.captureScreen('reset-offline');
}
