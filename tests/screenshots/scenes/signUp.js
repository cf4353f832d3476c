const PASSWORD = 'purple paper lantern';

export default async function playSignUpScene(app) {
  await app.waitForText('Get started');
  await app.captureScreen('welcome');
  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await app.captureScreen('birth-year-error');
  const currentYear = new Date().getFullYear();
  await app.fillField('Birth year', String(currentYear - 12));
  await app.pressButton('Continue');
  await app.captureScreen('under-13');

  await app.pressButton('Back');
  await app.fillField('Birth year', String(currentYear - 16));
  await app.pressButton('Continue');
  await app.pressButton('Country');
  await app.pressControl('radio', 'Germany');
  await app.captureScreen('country');
  await app.pressButton('Continue');
  await app.pressControl('radio', 'Not yet');
  await app.captureScreen('birthday');
  await app.pressButton('Continue');
  await app.captureScreen('guardian');

  await app.pressButton('Back');
  await app.pressControl('radio', 'Yes');
  await app.pressButton('Continue');
  await app.captureScreen('form');
  await app.fillField('E-mail address', 'teen@stillspark.test');
  await app.fillField('Password', PASSWORD);
  await app.pressControl('checkbox', /privacy notice/);
  await app.setIsOnline(false);
  await app.pressButton('Create account');
  await app.captureScreen('form-offline');
  await app.setIsOnline(true);
  await app.pressButton('Create account');

  await app.pressControl('checkbox', 'Stress');
  await app.pressControl('checkbox', 'Emotions');
  await app.captureScreen('focus-areas');
  await app.pressButton('Continue');
  await app.captureScreen('reminder');
  await app.pressButton('Continue');
  await app.captureScreen('trial');

  await app.signInAs('pending');
  await app.waitForText('Waiting for their OK');
  await app.captureScreen('consent-pending');
  await app.pressButton('Correct the address');
  await app.captureScreen('consent-address');
  await app.pressButton('Close');

  const { text } = (await app.apiControls.fetchMail()).find(({ to }) => to.startsWith('guardian'));
  await app.page.request.post(new URL('/api/consent/confirm', app.page.url()).href, {
    data: { token: /token=(\w+)/.exec(text)[1], decision: 'decline' },
  });
  await app.pressButton('Check again');
  await app.waitForText("It's a no for now");
  await app.captureScreen('consent-declined');
}
