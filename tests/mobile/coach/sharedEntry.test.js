import { screen } from '@testing-library/react-native';

import { fillField, findControl, pressButton } from '../support/actions.js';
import {
  exchangeTexts,
  listCoachRequests,
  openSharePreview,
  waitForReplyCount,
} from './support.js';

describe('Share with coach', () => {
  const entry = { prompts: [{ q: 'What stood out?', a: 'I failed my maths test' }], freeText: '' };

  test('sends the previewed text with one request only', async () => {
    const { phone } = await openSharePreview(entry);
    await screen.findByText('What stood out?\nI failed my maths test');

    await pressButton('Send to coach');
    await waitForReplyCount(1);
    await exchangeTexts('sad');

    expect(listCoachRequests(phone).map(({ sharedEntry }) => sharedEntry)).toEqual([
      'What stood out?\nI failed my maths test',
      undefined,
    ]);
  });

  test('sends the edited text', async () => {
    const { phone } = await openSharePreview(entry);
    await pressButton('Edit');
    await fillField('Text to share', 'A test went badly');

    await pressButton('Send to coach');

    await waitForReplyCount(1);
    expect(listCoachRequests(phone)[0].sharedEntry).toBe('A test went badly');
  });

  test("takes the conversation's topic from the entry", async () => {
    await openSharePreview(entry);

    await pressButton('Send to coach');

    expect(await findControl('heading', 'School')).toBeOnTheScreen();
  });

  test('names the limit for a long entry', async () => {
    await openSharePreview({ freeText: 'a'.repeat(4001) });

    await pressButton('Send to coach');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 4,000 characters/);
  });

  test('asks before it discards an edit', async () => {
    await openSharePreview(entry);
    await pressButton('Edit');
    await fillField('Text to share', 'A test went badly');

    await pressButton('Close');

    expect(await screen.findByText('Leave without sharing?')).toBeOnTheScreen();
  });
});
