import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createPatternIndex, findAffirmedEntries } from './patterns.js';
import { compileLanguage, splitWords } from './words.js';

const language = compileLanguage({
  ignoredWords: ['literally'],
  spellings: { 'can not': ['cant', 'cannot'], mum: ['mom'] },
  emoji: { sad: ['😢'] },
  nearMissWords: ['melatonin'],
  wordClasses: { parent: ['mum', 'step_dad'] },
  negations: ['not'],
  linkingWords: ['so'],
  selfWords: [],
  foreignWords: [],
});

function isMatch(pattern, text, exceptions = []) {
  const index = createPatternIndex([{ patterns: [pattern], exceptions }], language);
  return findAffirmedEntries(index, splitWords(text, language), language).length > 0;
}

describe('splitWords', () => {
  for (const [behaviour, text, expectedWords] of [
    ['expands a contraction with a curly apostrophe', 'CAN’T', ['^', 'can', 'not', '$']],
    ['shortens a stretched ending', 'sooooo', ['^', 'so', '$']],
    ['keeps a double letter inside a stretched word', 'goooood', ['^', 'good', '$']],
    ['corrects the vowels of a listed word', 'melotonnin', ['^', 'melatonin', '$']],
    ['drops ignored words', 'literally mom', ['^', 'mum', '$']],
    ['reads a listed emoji as a word', '😢', ['^', 'sad', '$']],
    ['drops other emoji', 'ok 💀', ['^', 'ok', '$']],
  ]) {
    test(behaviour, () => {
      assert.deepEqual(splitWords(text, language), expectedWords);
    });
  }
});

describe('patterns', () => {
  for (const [behaviour, pattern, text, expected] of [
    ['match any alternative', 'bad test|exam', 'a bad exam', true],
    ['match whole words only', 'test', 'testing', false],
    ['match a prefix before *', 'overthink*', 'overthinking', true],
    ['match a phrase in a word class', 'my <parent>', 'my step dad', true],
    ['are standardized as messages are', 'cant sleep', 'I cannot sleep', true],
    ['skip an optional element', 'my best? friend', 'my friend', true],
    ['bridge a gap of four words', 'a ... z', 'a b c d e z', true],
    ['do not bridge a gap of five words', 'a ... z', 'a b c d e f z', false],
    ['anchor to the whole message', '^ no $', 'no idea', false],
    ['ignore a negated mention', 'angry', 'not so angry', false],
  ]) {
    test(behaviour, () => {
      assert.equal(isMatch(pattern, text), expected);
    });
  }

  test('are cancelled by an overlapping exception', () => {
    assert.equal(isMatch('diet', 'a diet coke', ['diet coke']), false);
  });

  test('survive an exception elsewhere in the message', () => {
    assert.equal(isMatch('diet', 'diet coke is my whole diet', ['diet coke']), true);
  });
});
