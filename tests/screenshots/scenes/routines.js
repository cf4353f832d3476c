async function addRoutine(app, { name, days, time, activity }) {
  await app.pressButton('New routine');
  await app.fillField('Name', name);
  await app.pressButton(days);
  await app.pressButton('Time');
  await app.fillField('Time (HH:mm)', time);
  await app.pressControl('radio', activity);
  await app.pressButton('Save');
}

export default async function playRoutinesScene(app) {
  await app.signInAs('new');
  await app.pressButton('Routines');
  await app.captureScreen('empty');
  await app.pressButton('New routine');
  await app.fillField('Name', 'A few lines before bed');
  await app.pressButton('Save');
  await app.captureScreen('editor-error');
  await app.pressButton('Every day');
  await app.pressButton('Save');

  await addRoutine(app, {
    name: 'Breathe before school',
    days: 'Weekdays',
    time: '07:30',
    activity: 'Breathing',
  });
  await addRoutine(app, {
    name: "Pack tomorrow's bag and charge my phone",
    days: 'Every day',
    time: '20:45',
    activity: 'My own thing',
  });
  await app.pressControl('checkbox', 'A few lines before bed');
  await app.captureScreen('list');

  await app.page.evaluate(() => globalThis.devServices.reminders.setIsDenied(true));
  await app.pressControl('switch', "Pack tomorrow's bag and charge my phone");
  await app.getText('Reminders are off').scrollIntoViewIfNeeded();
  await app.captureScreen('reminders-off');
  await app.pressButton('Breathe before school');
  await app.captureScreen('editor');
  await app.pressButton('Delete');
  await app.captureScreen('delete');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.getText('A few lines before bed').scrollIntoViewIfNeeded();
  await app.captureScreen('home');
  await app.pressControl('radio', 'Low');
  await app.pressControl('checkbox', 'lonely');
  await app.getText('This might help').scrollIntoViewIfNeeded();
  await app.captureScreen('check-in');

  await app.pressButton('Settings');
  await app.getText('Reminders').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('settings');
  await app.setIsOnline(false);
  await app.pressButton('Reminder time');
  await app.pressButton('Save');
  await app.waitForText("You're offline");
  await app.captureScreen('reminder-time-offline');
}
