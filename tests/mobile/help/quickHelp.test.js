import { tips } from '@stillspark/content/builtIn';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressButtons, pressControl } from '../support/actions.js';
import { openHelp } from './support.js';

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

    await pressButtons(...buttonNames);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('grounding', () => {
  test('returns to Quick help after the fifth sense', async () => {
    await openHelp(['Quick help', 'Just breathe', 'Try grounding instead']);

    await pressButtons('Next', 'Next', 'Next', 'Next', 'Done');

    expect(await screen.findByText("What's going on?")).toBeOnTheScreen();
  });

  test("Android's back button shows the previous sense", async () => {
    const phone = await openHelp(['Quick help', 'Grounding', 'Next', 'Next']);

    act(() => phone.device.pressBackButton());

    expect(await screen.findByText('Feel 4 things near you')).toBeOnTheScreen();
  });
});
