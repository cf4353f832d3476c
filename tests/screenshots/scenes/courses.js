import { DAY_MS } from '@stillspark/core';

/** Restarts the app offline without its content cache, as after a first download that failed. */
async function removeCachedContent(app) {
  await app.setIsOnline(false);
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('content.'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await app.pressButton('Control panel');
  await app.pressButton('Restart the app');
}

export default async function playCoursesScene(app) {
  await app.signInAs('history');
  await app.waitForText("Start today's step");
  await app.captureScreen('home-today');
  await app.openTab('Courses');
  await app.captureScreen('list');
  await app.pressButton(/^Steady under stress, Ten/);
  await app.captureScreen('detail');

  await app.signInAs('new');
  await app.waitForText('Start day 1');
  await app.captureScreen('home-suggestion');
  await app.openTab('Courses');
  await app.pressButton('Out of your head');
  await app.pressButton('Start');
  await app.pressButton('Try it');
  await app.pressButton('Next');
  await app.fillField(
    'What came out of your two minutes that was new?',
    'Nothing. It was the same three sentences going round.',
  );
  await app.pressButton('Finish day 1');
  await app.pressButton('Done');
  await app.getText('Day 5').scrollIntoViewIfNeeded();
  await app.captureScreen('detail-days');
  await app.pressButton('Day 1 · Done');
  await app.captureScreen('finished-day');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Home');
  await app.captureScreen('home-done');

  await app.advanceTime(8 * DAY_MS);
  await app.pressButton('Close');
  await app.openTab('Courses');
  await app.captureScreen('list-expired');
  await app.pressButton('Your answers');
  await app.captureScreen('answers-expired');

  await app.signInAs('history');
  await removeCachedContent(app);
  await app.pressButton('Find a course');
  await app.waitForText("You're offline");
  await app.captureScreen('offline');
}
