/** Replaces the last stored value whose key contains `keyPart`, and reloads the app. */
async function damageStoredValue(app, keyPart, value) {
  await app.page.evaluate(
    (change) => {
      const keys = Object.keys(localStorage).filter((key) => key.includes(change.keyPart));
      localStorage.setItem(keys.sort().at(-1), change.value);
    },
    { keyPart, value },
  );
  await app.page.reload();
}

export default async function playStorageFailuresScene(app) {
  await app.signInAs('history');
  await damageStoredValue(app, '/journalEntries/', 'damaged');
  await app.openTab('Journal');
  await app.waitForText(/^1 entry couldn't be opened/);
  await app.captureScreen('unreadable-entry');

  await damageStoredValue(app, 'recordKeys', 'null');
  await app.openTab('Journal');
  await app.waitForText("Your writing can't be opened on this phone");
  await app.captureScreen('keys-missing');
  await app.pressButton('Start a new journal');
  await app.captureScreen('new-journal');
  await app.pressButton('Cancel');

  await app.page.evaluate(() => {
    globalThis.devServices.device.keyValueStore.getItem = () => Promise.reject(new Error('EIO'));
  });
  await app.pressButton('Control panel');
  await app.pressButton('Restart the app');
  await app.waitForText("Stillspark couldn't open");
  await app.captureScreen('launch-failed');
}
