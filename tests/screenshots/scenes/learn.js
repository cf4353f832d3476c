export default async function playLearnScene(app) {
  await app.signInAs('history');
  await app.pressButton('How your mind works');
  await app.waitForText('Stress, second by second');
  await app.captureScreen('list');
  await app.pressControl('radio', 'Emotions');
  await app.captureScreen('topic');
  await app.pressButton('A short dictionary of lookalike feelings');
  await app.captureScreen('article');
  await app.getText('Mark as read +5').scrollIntoViewIfNeeded();
  await app.captureScreen('article-end');
  await app.pressButton('Mark as read +5');
  await app.waitForText("You've read this one.");
  await app.captureScreen('article-read');
}
