export default async function playDataScene(app) {
  const { page } = app;

  await app.signInAs('history');
  await app.openTab('Journal');
  await app.waitForText('Make a backup');
  await app.captureScreen('offer');
  await app.pressButton('Make a backup');
  await app.setIsOnline(false);
  await app.pressButton('Back up now');
  await app.captureScreen('backup-offline');
  await app.setIsOnline(true);

  // Holding the key request keeps the progress bar on screen.
  const keyRequest = new Promise((resolve) => page.route('**/backup-key', resolve, { times: 1 }));
  await app.pressButton('Back up now');
  await app.captureScreen('backup-progress');
  await (await keyRequest).abort();
  await app.pressButton('Back up now');
  await app.waitForText('Did you save the file?');
  await app.captureScreen('backup-result');
  await app.pressButton("Yes, it's saved");

  await app.openTab('Home');
  await app.pressButton('Settings');
  await app.pressButton('Export my data');
  await app.captureScreen('export');
  await app.setIsOnline(false);
  await app.pressButton('Make my export');
  await app.waitForText('Your export is ready');
  await app.captureScreen('export-offline');
  await app.setIsOnline(true);
  const exportText = await page.evaluate(
    () => globalThis.devServices.device.documents.pickerContent,
  );

  async function chooseFile(text) {
    await page.evaluate((content) => {
      globalThis.devServices.device.documents.pickerContent = content;
    }, text);
    await app.pressButton('Choose a file');
  }

  await app.signInAs('new');
  await app.pressButton('Settings');
  await app.pressButton('Restore from a file');
  await chooseFile(exportText.slice(0, 50));
  await app.captureScreen('restore-refused');
  await chooseFile(exportText);
  await app.waitForText("Here's what will come back");
  await app.captureScreen('restore-preview');
  await app.pressButton('Restore');
  await app.waitForText('Your writing is back');
  await app.captureScreen('restore-result');
  await app.pressButton('Done');
  await app.pressButton('Restore from a file');
  await chooseFile(exportText);
  await app.waitForText('Nothing new to restore');
  await app.captureScreen('restore-empty');

  await page.evaluate(async () => {
    const { session, device } = globalThis.devServices;
    const { client } = session.getUserServices(session.getCurrentUserId());
    await client.sendRequest('POST', '/auth/signout');
    device.network.emitReconnect();
  });
  await app.getControl('button', 'Erase it from this phone').scrollIntoViewIfNeeded();
  await app.captureScreen('expired-user');
  await app.pressButton('Erase it from this phone');
  await app.captureScreen('erase');
}
