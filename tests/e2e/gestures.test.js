import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { REQUIRES_POSTGRES } from '../support/postgres.js';
import { completeOnboarding, isTextShown, signUp, startSystem, writeEntry } from './support.js';

const THIRTY_LINES = Array.from({ length: 30 }, (_, index) => `Line ${index + 1}`).join('\n');

describe('on a 360 × 640 screen', REQUIRES_POSTGRES, () => {
  let system;
  let app;

  before(async () => {
    system = await startSystem();
    app = system.app;
    await app.page.setViewportSize({ width: 360, height: 640 });
    await signUp(app, { age: 17 });
    await completeOnboarding(app);
    await app.waitForText('Start day 1');
  });

  after(() => system.stopSystem());

  async function writeAndSwipeEntry(text) {
    await app.page.reload();
    await writeEntry(app, text);
    await app.openTab('Journal');
    await app.getText(text).scrollIntoViewIfNeeded();
    const { y } = await app.getText(text).boundingBox();
    await app.page.mouse.move(320, y);
    await app.page.mouse.down();
    await app.page.mouse.move(60, y, { steps: 12 });
    await app.page.mouse.up();
    await app.waitForText('Entry deleted');
  }

  /** Fills `field`, and returns whether its last line, where the caret is, is uncovered. */
  async function typeThirtyLines(field) {
    await field.fill(THIRTY_LINES);
    await field.press('Control+End');
    await field.press('.');
    return field.evaluate((element) => {
      const { left, bottom } = element.getBoundingClientRect();
      return document.elementFromPoint(left + 20, bottom - 20) === element;
    });
  }

  test('a swipe deletes an entry', async () => {
    await writeAndSwipeEntry('Swiped away');

    assert.equal(await app.getText('Swiped away').count(), 0);
  });

  test('Undo brings a swiped entry back', async () => {
    await writeAndSwipeEntry('Swiped by mistake');

    await app.pressButton('Undo');

    assert.ok(await isTextShown(app, 'Swiped by mistake'));
  });

  for (const { fieldName, tabName, buttonNames, fieldLabel, submitName, resultText } of [
    {
      fieldName: 'the last journal field',
      tabName: 'Home',
      buttonNames: ['Write'],
      fieldLabel: 'Anything else?',
      submitName: 'Save',
      resultText: 'Saved',
    },
    {
      fieldName: 'a reflection',
      tabName: 'Home',
      buttonNames: ['Start day 1', 'Try it', 'Skip'],
      fieldLabel: /./,
      submitName: 'Finish day 1',
      resultText: 'Day 1 done.',
    },
    {
      fieldName: 'a coach message',
      tabName: 'Coach',
      buttonNames: ['New conversation'],
      fieldLabel: 'Message',
      submitName: 'Send',
      resultText: /\?$/,
    },
  ]) {
    describe(`with thirty lines in ${fieldName}`, () => {
      let isCaretVisible;

      before(async () => {
        await app.page.reload();
        await app.openTab(tabName);
        for (const buttonName of buttonNames) await app.pressButton(buttonName);
        isCaretVisible = await typeThirtyLines(app.getControl('textbox', fieldLabel));
      });

      test('the caret stays visible', () => {
        assert.equal(isCaretVisible, true);
      });

      test(`${submitName} works on the first tap`, async () => {
        await app.pressButton(submitName);

        assert.ok(await isTextShown(app, resultText));
      });
    });
  }
});
