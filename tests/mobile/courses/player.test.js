import { screen } from '@testing-library/react-native';

import { failRecordWrites } from '../../support/phoneFaults.js';
import {
  fillField,
  findButton,
  findControl,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import {
  completeFirstStep,
  FIRST_PROMPT,
  openExercise,
  publishChanges,
  typeFirstReflection,
  waitForDraft,
} from './support.js';

const REFLECTION = 'The essay could wait until Friday';
const CHOICE = 'Ask for two more days on the essay';

const finishAndOpenAnswers = () =>
  pressButtons(/^Finish day/, 'Done', 'Done for today', 'Your answers');

describe('interactions', () => {
  test('a choice shows the feedback of the selected option', async () => {
    await openExercise(1);

    await pressControl('radio', CHOICE);

    expect(await screen.findByText(/It costs one awkward message/)).toBeOnTheScreen();
  });

  test('a thought record saves only its answered questions', async () => {
    await openExercise(2);
    await pressButtons('Next', 'Skip', 'Jiggling my leg', 'Next', 'Skip');

    await finishAndOpenAnswers();

    expect(await screen.findByText('Jiggling my leg')).toBeOnTheScreen();
    expect(screen.queryByText('What happened when it boiled over?')).toBeNull();
  });

  test('a rating saves both values with their scale', async () => {
    await openExercise(5);
    await pressButtons('Higher', 'Higher', 'Next', ...Array(6).fill('Lower'), 'Next');

    await finishAndOpenAnswers();

    expect(
      await screen.findByText('Before: 6 · After: 0 (0 = Easy, 10 = Impossible)'),
    ).toBeOnTheScreen();
  });

  test.each([
    [3, 'Breathe for 60 seconds', 'Just breathe'],
    [6, 'Start grounding', 'Grounding'],
  ])('day %i opens its guided exercise with "%s"', async (dayIndex, buttonName, expectedTitle) => {
    await openExercise(dayIndex);

    await pressButton(buttonName);

    expect(await findControl('heading', expectedTitle)).toBeOnTheScreen();
  });

  test('an unknown interaction type leaves the step playable', async () => {
    const account = await launchSignedInApp();
    await publishChanges(account, { 'stress-all-at-once': { interaction: { type: 'drawing' } } });

    await pressButtons('Start day 1', 'Try it', 'Next', 'Finish day 1');

    expect(await screen.findByText('Day 1 done.')).toBeOnTheScreen();
  });
});

test("Android's back button returns to the previous page", async () => {
  const phone = await openExercise(1);
  await findButton('Skip');

  phone.device.pressBackButton();

  expect(await findButton('Try it')).toBeOnTheScreen();
});

describe('reflection', () => {
  test('an example chip keeps the typed text', async () => {
    await launchSignedInApp();
    await typeFirstReflection('Maths');

    await pressButton('It would be easier if I had');

    expect(screen.getByLabelText(FIRST_PROMPT)).toHaveProp(
      'value',
      'Maths\nIt would be easier if I had ',
    );
  });

  test('names the limit when it is too long', async () => {
    await launchSignedInApp();

    await typeFirstReflection('a'.repeat(5001));

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 5,000 characters/);
    expect(await findButton('Finish day 1')).toBeDisabled();
  });

  test('reopens with its finished day', async () => {
    await launchSignedInApp();
    await completeFirstStep(REFLECTION);

    await pressButtons('Done', 'Done for today', 'Day 1 · Done');

    expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
  });

  test('appears in no request, stored value or raw file', async () => {
    const account = await launchSignedInApp();
    const { requests, storedValues, fileContents } = account.phone;
    await typeFirstReflection(REFLECTION);
    await waitForDraft(account, { text: REFLECTION });
    const filesWithDraft = [...fileContents];
    account.phone.device.appState.emitChange('active');

    await pressButtons('Finish day 1', 'Done');

    const observedData = [requests, filesWithDraft, ...storedValues, ...fileContents];
    expect(JSON.stringify(observedData)).not.toContain(REFLECTION);
  });
});

describe('a failed save', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await launchSignedInApp());
    await typeFirstReflection(REFLECTION);
    failRecordWrites(phone, 'reflections');
    await pressButton('Finish day 1');
    await screen.findByText(/Your phone may be out of space/);
  });

  test('keeps the text', () => {
    expect(screen.getByDisplayValue(REFLECTION)).toBeOnTheScreen();
  });

  test('awards nothing, also after a restart', async () => {
    await launchApp(phone);

    await screen.findByText('Steady under stress · Day 1 of 10');
    expect(screen.getByText('0 sparks')).toBeOnTheScreen();
  });

  test('awards 10 sparks when it is repeated successfully', async () => {
    phone.interceptCalls(null);

    await pressButtons('Finish day 1', 'Done');

    expect(await screen.findByText('10 sparks')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  const CHANGED_STEP = {
    'stress-all-at-once': {
      reflectionPrompt: 'A different question?',
      interaction: { type: 'thought_record', questions: [{ prompt: 'One?' }, { prompt: 'Two?' }] },
    },
  };
  let account;

  beforeEach(async () => {
    account = await launchSignedInApp();
    await pressButtons('Start day 1', 'Try it');
    await pressControl('radio', CHOICE);
    await pressButton('Next');
    await fillField(FIRST_PROMPT, REFLECTION);
  });

  test('returns on its page after the app is killed', async () => {
    await waitForDraft(account, { text: REFLECTION });
    await launchApp(account.phone);

    await pressButton("Start today's step");

    expect(await screen.findByDisplayValue(REFLECTION)).toBeOnTheScreen();
  });

  test('stays on screen when a new version changes the step', async () => {
    await publishChanges(account, CHANGED_STEP);

    expect(screen.getByLabelText(FIRST_PROMPT)).toHaveDisplayValue(REFLECTION);
  });

  test('keeps its own questions when it reopens under a new version', async () => {
    await pressButton('Close');
    await publishChanges(account, CHANGED_STEP);
    await pressButton("Start today's step");

    await finishAndOpenAnswers();

    expect(await screen.findByText(CHOICE)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_PROMPT)).toBeOnTheScreen();
  });

  test('is deleted when the step is completed', async () => {
    await pressButtons('Finish day 1', 'Done');

    expect(await account.user.drafts.loadDraft('step-stress-all-at-once')).toBeNull();
  });

  test('stays readable when another phone completes the step', async () => {
    await pressButton('Close');
    const events = [{ dedupeKey: 'step:stress:stress-all-at-once', localDate: '2027-03-01' }];
    await account.user.client.sendRequest('POST', '/spark-events', { events });
    account.phone.device.appState.emitChange('active');

    await pressButtons('Done for today', 'Day 1 · Done');

    expect(await screen.findByText(REFLECTION)).toBeOnTheScreen();
  });
});
