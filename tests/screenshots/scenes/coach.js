import { HOUR_MS } from '@stillspark/core';

export default async function playCoachScene(app) {
  async function sendText(text) {
    await app.fillField('Message', text);
    await app.pressButton('Send');
    await app.page.getByLabel(`You: ${text}`).waitFor();
    await app.page.getByLabel('The coach is replying').waitFor({ state: 'detached' });
  }

  /** Sets the phone's count for today, in a chat that began `durationMs` ago. */
  const storeUsage = (usage) =>
    app.page.evaluate(({ messageCount, durationMs }) => {
      const { session, device } = globalThis.devServices;
      const chatStartedAt = device.clock.getNow() - durationMs;
      const { coach } = session.getUserServices(session.getCurrentUserId());
      return coach.updateUsage(() => ({ messageCount, chatStartedAt }));
    }, usage);

  await app.signInAs('history');
  await app.openTab('Coach');
  await app.waitForText("What's on your mind?");
  await app.captureScreen('empty');

  await app.pressButton('New conversation');
  await sendText('my best friend has been ignoring me all week and idk why');
  await sendText('hurt mostly');
  await app.captureScreen('chat');
  await app.setIsOnline(false);
  await app.pressButton('Think it through');
  await app.waitForText("You're offline");
  await app.fillField('Message', 'It started on Monday at lunch. '.repeat(34));
  await app.pressButton('Send');
  await app.captureScreen('offline-too-long');
  await storeUsage({ messageCount: 37, durationMs: HOUR_MS });
  await app.setIsOnline(true);
  await app.waitForText('2 messages left today');
  await sendText('thanks, bye');
  await app.captureScreen('suggestion-break');
  await sendText('one more thing');
  await app.captureScreen('daily-limit');

  await app.pressButton('Back');
  await app.pressButton('New conversation');
  await sendText("i don't want to be alive any more");
  await app.captureScreen('help-card');
  await app.pressButton('Back');
  await app.captureScreen('list');
  await app.pressButton('Clear all');
  await app.captureScreen('clear-all');
  await app.pressButton('Cancel');

  await storeUsage({ messageCount: 0, durationMs: 0 });
  await app.openTab('Journal');
  await app.fillField('Search your entries', 'long way');
  await app.pressButton(/We walked the long way/);
  await app.pressButton('Share with coach');
  await app.captureScreen('share');
  await app.pressButton('Send to coach');
  await app.page.getByLabel(/^Coach: /).waitFor();
  await app.captureScreen('shared');
}
