export default async function playJournalScene(app) {
  await app.signInAs('new');
  await app.captureScreen('home-new');
  await app.openTab('Journal');
  await app.waitForText('Your first entry starts tonight');
  await app.captureScreen('empty');
  await app.pressButton('New');
  await app.pressButton('Save');
  await app.captureScreen('editor-error');
  await app.pressControl('radio', 'Good');
  await app.fillField(
    'Anything else?',
    'The presentation was fine once I got past the first slide.',
  );
  await app.pressControl('checkbox', 'school');
  await app.captureScreen('editor-tags');
  await app.pressButton('Close');
  await app.pressButton('New');
  await app.waitForText("Here's your unsaved draft.");
  await app.captureScreen('editor-draft');
  await app.pressButton('Save');
  await app.waitForText('Saved');
  await app.captureScreen('saved');

  await app.signInAs('history');
  await app.waitForText('Level 3');
  await app.captureScreen('home');
  await app.openTab('Journal');
  await app.captureScreen('list');
  await app.pressControl('radio', 'Calendar');
  await app.captureScreen('calendar');
  await app.pressButton('Filter');
  await app.pressControl('checkbox', 'friends');
  await app.captureScreen('filter');
  await app.pressButton('Show entries');
  await app.fillField('Search your entries', 'volcano');
  await app.waitForText('No entries match');
  await app.captureScreen('no-matches');
  await app.fillField('Search your entries', 'long way');
  await app.pressButton(/We walked the long way/);
  await app.waitForText('Share with coach');
  await app.captureScreen('detail');
  await app.pressButton('Delete');
  await app.captureScreen('delete');
}
