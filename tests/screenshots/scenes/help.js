export default async function playHelpScene(app) {
  async function chooseCountry(name) {
    await app.pressButton('Country');
    await app.pressControl('radio', name);
    await app.getText('Choose your country').waitFor({ state: 'hidden' });
  }

  await app.pressButton('I need help right now');
  await app.captureScreen('resources');
  await chooseCountry('Another country');
  await app.captureScreen('resources-international');
  await chooseCountry('Germany');
  await app.page.evaluate(() => (globalThis.devServices.device.links.canOpenUrls = false));
  await app.pressButton('Call 112');
  await app.captureScreen('resources-cannot-dial');

  await app.pressButton('Quick help');
  await app.captureScreen('quick-help');
  await app.pressButton('Exam nerves');
  await app.captureScreen('tip');

  await app.pressButton('Breathe for 60 seconds');
  await app.captureScreen('breathing');
  await app.advanceTime(60000);
  await app.waitForText("That's one minute.");
  await app.captureScreen('breathing-finished');
  await app.pressButton('Still feels like a lot');
  await app.captureScreen('breathing-needs-more');
  await app.pressButton('Try grounding');
  await app.captureScreen('grounding-see');
  await app.pressButton('Next');
  await app.captureScreen('grounding-feel');
}
