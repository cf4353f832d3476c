import { tips } from '@stillspark/content/builtIn';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { findControl, pressButton, pressControl } from '../support/actions.js';
import { createPhone, launchApp, launchSignedInApp } from '../support/app.js';

/** Opens Help resources on a fresh install with the network off, then presses `buttonNames`. */
async function openHelp(buttonNames = [], deviceOverrides = {}) {
  const phone = await createPhone();
  Object.assign(phone.device, deviceOverrides);
  phone.device.network.setIsOnline(false);
  await launchApp(phone);
  for (const name of ['I need help right now', ...buttonNames]) await pressButton(name);
  return phone;
}

describe('Help resources', () => {
  test.each([
    ['Call 999', 'tel:999'],
    ['Call 0800 1111', 'tel:08001111'],
    [
      'Text SHOUT to 85258',
      Platform.select({ ios: 'sms:85258&body=SHOUT', android: 'sms:85258?body=SHOUT' }),
    ],
    ['Open website, Childline', 'https://www.childline.org.uk/'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    const phone = await openHelp([buttonName]);

    expect(phone.device.links.openedUrls).toEqual([expectedUrl]);
  });

  test('shows the number as text when the device cannot dial', async () => {
    const phone = await openHelp();
    phone.device.links.canOpenUrls = false;

    await pressButton('Call 0800 1111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/from any phone:0800 1111$/);
  });

  test('says to call the local emergency number in an unlisted region', async () => {
    await openHelp([], { getRegionCode: () => 'AR' });

    expect(await screen.findByText(/Call your local emergency number/)).toBeOnTheScreen();
  });

  test('says when opening hours are unknown', async () => {
    await openHelp([], { getRegionCode: () => 'DK' });

    expect(await screen.findByText(/^Opening hours not confirmed/)).toBeOnTheScreen();
  });

  test("starts from the account's country", async () => {
    await launchSignedInApp({ country: 'DE' });

    await pressButton('Get help');

    expect(await screen.findByText('Nummer gegen Kummer')).toBeOnTheScreen();
  });

  test('keeps a chosen country after a restart', async () => {
    const phone = await openHelp(['Country']);
    await pressControl('radio', 'Australia');
    await findControl('button', 'Call 000');

    await launchApp(phone);
    await pressButton('I need help right now');

    expect(await screen.findByText('Kids Helpline')).toBeOnTheScreen();
  });
});

describe('Quick help', () => {
  test('lists 24 situations', async () => {
    await openHelp(['Quick help']);
    await screen.findByText("What's going on?");

    expect(tips.filter(({ situation }) => screen.queryByLabelText(situation))).toHaveLength(24);
  });

  test('narrows the situations to one area', async () => {
    await openHelp(['Quick help']);

    await pressControl('radio', 'Sleep');

    const visibleTips = tips.filter(({ situation }) => screen.queryByLabelText(situation));
    expect(visibleTips.map(({ id }) => id)).toEqual(['cant-sleep', 'awake-at-night']);
  });

  test("shows a tip's steps", async () => {
    await openHelp(['Quick help', 'Exam nerves']);

    expect(await screen.findByText(/Put both feet flat on the floor/)).toBeOnTheScreen();
  });

  test('opens the breathing timer from a tip', async () => {
    await openHelp(['Quick help', 'Exam nerves', 'Breathe for 60 seconds']);

    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });
});

describe('breathing', () => {
  /** Opens the timer on a clock that moves only through `advanceClock`. */
  async function openBreathing(deviceOverrides) {
    const { device } = await openHelp(['Quick help'], deviceOverrides);
    let timestamp = device.clock.getNow().getTime();
    device.clock.getNow = () => new Date(timestamp);
    await pressButton('Just breathe');
    await screen.findByText('1:00');
    return { device, advanceClock: (seconds) => (timestamp += seconds * 1000) };
  }

  test('shows the right phase after 35 seconds in the background', async () => {
    const { device, advanceClock } = await openBreathing();

    device.appState.emitChange('background');
    advanceClock(35);
    device.appState.emitChange('active');

    await screen.findByText('0:25');
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  test.each([
    ['a pause', 'Pause', 'Resume'],
    ['a visit to Help resources', 'Get help', 'Close'],
  ])('does not count the time of %s', async (description, stopButton, startButton) => {
    const { advanceClock } = await openBreathing();

    await pressButton(stopButton);
    advanceClock(30);
    await pressButton(startButton);
    advanceClock(2);

    expect(await screen.findByText('0:58')).toBeOnTheScreen();
  });

  test('plays a haptic for each phase', async () => {
    const { device, advanceClock } = await openBreathing();

    advanceClock(4);

    await waitFor(() => expect(device.haptics.playedEffects).toEqual(['impact', 'selection']));
  });

  test('announces a new phase', async () => {
    const { advanceClock } = await openBreathing();

    advanceClock(4);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Breathe out'),
    );
  });

  test('keeps the screen on only while it runs', async () => {
    const events = [];
    function useKeepAwake() {
      useEffect(() => {
        events.push('activate');
        return () => events.push('deactivate');
      }, []);
    }
    await openBreathing({ useKeepAwake });

    await pressButton('Pause');

    expect(events).toEqual(['activate', 'deactivate']);
  });

  test.each([
    [['Done'], "What's going on?"],
    [['Go again'], '1:00'],
    [['Still feels like a lot', 'Talk to someone'], 'In danger right now?'],
    [['Still feels like a lot', 'Try grounding'], 'Find 5 things you can see'],
  ])('after a minute, %j leads to "%s"', async (buttonNames, expectedText) => {
    const { advanceClock } = await openBreathing();
    advanceClock(60);

    for (const name of buttonNames) await pressButton(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('grounding', () => {
  test('returns to Quick help after the fifth sense', async () => {
    await openHelp(['Quick help', 'Just breathe', 'Try grounding instead']);

    for (const name of ['Next', 'Next', 'Next', 'Next', 'Done']) await pressButton(name);

    expect(await screen.findByText("What's going on?")).toBeOnTheScreen();
  });

  test("Android's back button shows the previous sense", async () => {
    const phone = await openHelp(['Quick help', 'Grounding', 'Next', 'Next']);

    act(() => phone.device.pressBackButton());

    expect(await screen.findByText('Feel 4 things near you')).toBeOnTheScreen();
  });
});
