export default async function playProgressScene(app) {
  const scrollToText = (text) => app.getText(text).evaluate((element) => element.scrollIntoView());

  await app.signInAs('new');
  await app.openTab('Progress');
  await app.waitForText('Add a mood to see your trend');
  await app.captureScreen('empty');

  await app.signInAs('history');
  await app.waitForText('Level 3');
  await app.openTab('Progress');
  await app.captureScreen('level-up');
  await app.pressButton('Dismiss');
  await app.pressControl('radio', '30 days');
  await app.waitForText('friends');
  await app.captureScreen('30-days');
  await app.pressControl('radio', '90 days');
  await app.waitForText('friends');
  await scrollToText('Your mood');
  await app.captureScreen('90-days');

  await app.pressButton('Lighthouse');
  await app.captureScreen('locked-badge');
  await app.pressButton('Close');
  await app.pressButton('Dusk');
  await app.captureScreen('theme');
  await app.pressButton('Use this theme');
  await app.waitForText('In use');
  await scrollToText('Rewards');
  await app.captureScreen('rewards');

  await app.openTab('Home');
  await app.pressButton('Write');
  await app.pressControl('checkbox', 'Star sticker');
  await app.captureScreen('sticker');
}
