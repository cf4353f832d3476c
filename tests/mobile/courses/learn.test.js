import { screen } from '@testing-library/react-native';

import {
  findButton,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
} from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import { publishChanges } from './support.js';

const LEARN_TILE_NAME = 'How your mind works';
const ARTICLE_TITLE = "Don't think of a white bear";

async function openChangedArticle(changes) {
  await publishChanges(await launchSignedInApp(), { 'the-white-bear': changes });
  await pressButtons(LEARN_TILE_NAME, ARTICLE_TITLE);
  await findButton('Mark as read +5');
}

test('a topic chip filters the articles', async () => {
  await launchSignedInApp();
  await pressButton(LEARN_TILE_NAME);

  await pressControl('radio', 'Stress');

  expect(await findButton('Stress, second by second, 2 min')).toBeOnTheScreen();
  expect(screen.queryByText(ARTICLE_TITLE)).toBeNull();
});

describe('an article marked as read offline', () => {
  beforeEach(async () => {
    const { phone } = await launchSignedInApp();
    phone.device.network.setIsOnline(false);
    await pressButtons(LEARN_TILE_NAME, ARTICLE_TITLE, 'Mark as read +5');
    await screen.findByText("You've read this one.");
    await launchApp(phone);
  });

  test('has earned 5 sparks', async () => {
    expect(await screen.findByText('5 sparks')).toBeOnTheScreen();
  });

  test('has a read mark in the list', async () => {
    await openTab('Courses');
    await pressControl('radio', 'Learn');

    expect(await findButton(`${ARTICLE_TITLE}, 2 min · Read`)).toBeOnTheScreen();
  });

  test('cannot be marked again', async () => {
    await pressButtons(LEARN_TILE_NAME, ARTICLE_TITLE);

    await screen.findByText("You've read this one.");
    expect(screen.queryByText('Mark as read +5')).toBeNull();
  });
});

describe('the body', () => {
  const buildParagraph = (text) => ({ type: 'paragraph', children: [text] });

  test('numbers a list from its start', async () => {
    const item = { type: 'list_item', children: [buildParagraph('Breathe out')] };

    await openChangedArticle({ bodyNodes: [{ type: 'ordered_list', start: 3, children: [item] }] });

    expect(screen.getByText('3.')).toBeOnTheScreen();
  });

  test('leaves out a node type that the app does not know', async () => {
    await openChangedArticle({ bodyNodes: [{ type: 'image', children: ['Picture'] }] });

    expect(screen.queryByText('Picture')).toBeNull();
  });
});

describe('the review credit', () => {
  test('names the reviewer of a reviewed article', async () => {
    await openChangedArticle({ reviewedBy: 'Test Reviewer', reviewedOn: '2027-02-03' });

    expect(screen.getByText('Reviewed by Test Reviewer on 3 February 2027')).toBeOnTheScreen();
  });

  test('is absent from an unreviewed article', async () => {
    await openChangedArticle({ reviewedBy: null, reviewedOn: null });

    expect(screen.queryByText(/Reviewed by/)).toBeNull();
  });
});
