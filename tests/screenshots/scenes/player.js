import { DAY_MS } from '@stillspark/core';

async function pressButtons(app, names) {
  for (const name of names) await app.pressButton(name);
}

async function openNextDay(app, { isTrialEnding = false } = {}) {
  await app.pressButton('Done');
  await app.advanceTime(DAY_MS);
  if (isTrialEnding) await app.pressButton('Close');
  await pressButtons(app, ["Start today's step", 'Try it']);
}

/** Plays the whole free course, which uses each of the five interactions. */
export default async function playPlayerScene(app) {
  await app.signInAs('new');
  await pressButtons(app, ['Start day 1', 'Try it']);
  await app.pressControl('radio', 'Lie down and scroll for a bit');
  await app.captureScreen('choice');
  await pressButtons(app, ['Next', 'Finish day 1']);
  await app.waitForText('Day 1 done.');
  await app.captureScreen('complete');

  await openNextDay(app);
  await pressButtons(app, ['Next', 'I snapped at someone']);
  await app.captureScreen('thought-record');
  await pressButtons(app, ['Next', 'Clenching my jaw', 'Next', 'Skip', 'Finish day 2']);

  await openNextDay(app);
  await app.captureScreen('breathing');
  await app.pressButton('Next');
  const prompt = 'What was different after the minute, if anything?';
  await app.fillField(prompt, 'My shoulders came down a bit. '.repeat(170));
  await app.captureScreen('reflect-too-long');
  await app.fillField(prompt, 'My shoulders came down a bit.');
  await app.pressButton('Finish day 3');

  await openNextDay(app);
  await app.captureScreen('rating-before');
  await pressButtons(app, ['Lower', 'Lower', 'Next', 'Higher', 'Higher']);
  await app.captureScreen('rating-after');
  await pressButtons(app, ['Next', 'Finish day 4']);

  await openNextDay(app);
  await app.pressButton('Previous page');
  await app.captureScreen('read');
  await pressButtons(app, ['Try it', 'Skip', 'Skip', 'Finish day 5']);

  for (const dayIndex of [6, 7, 8]) {
    await openNextDay(app, { isTrialEnding: dayIndex === 8 });
    await pressButtons(app, ['Next', `Finish day ${dayIndex}`]);
    await app.waitForText(`Day ${dayIndex} done.`);
    if (dayIndex === 7) await app.captureScreen('streak-bonus');
  }
  await app.captureScreen('level-up');

  await openNextDay(app);
  await pressButtons(app, ['Skip', 'Finish day 9']);
  await openNextDay(app);
  await pressButtons(app, ['Next', 'Skip', 'Skip', 'Skip', 'Skip', 'Finish day 10']);
  await app.waitForText('Course finished.');
  await app.captureScreen('course-finished');
  await app.pressButton('See your recap');
  await app.waitForText('My shoulders came down a bit.');
  await app.captureScreen('recap');
}
