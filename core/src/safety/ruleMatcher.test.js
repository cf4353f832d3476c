import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRuleMatcher } from './ruleMatcher.js';
import { createTermIndex } from './termIndex.js';
import { createTokenizer } from './tokenizer.js';

const TERM_CLASSES = new Map([['FRUIT', ['pear, blood orange']]]);
const CONTEXT_DISTANCE = 3;

function matchesText(pattern, text, unless) {
  const matcher = createRuleMatcher([{ patterns: [pattern], unless }], CONTEXT_DISTANCE);
  const { words, tagTokens } = createTermIndex(matcher.terms, TERM_CLASSES);
  return matcher.findMatches(tagTokens(createTokenizer(words)(text))).length > 0;
}

const CASES = [
  ['matches a phrase of a term class', 'peel FRUIT', 'peel blood orange', true],
  ['matches an inflection of a word', 'peel FRUIT', 'peeling pears', true],
  ['matches an inflected word only in that form', 'peeled FRUIT', 'peel pear', false],
  ['ignores filler words', 'peel FRUIT', 'peel just a pear', true],
  ['skips an adverb', 'we (peel, chop)', 'we sometimes peel', true],
  ['matches one alternative', '(peel, chop up) FRUIT', 'chop up pears', true],
  ['matches without an optional element', 'peel [ripe] FRUIT', 'peel pears', true],
  ['spans three words with a short gap', 'peel .. FRUIT', 'peel big ripe green pears', true],
  ['ends a short gap after three words', 'peel .. FRUIT', 'peel six big ripe green pears', false],
  ['ends a short gap at a comma', 'peel .. FRUIT', 'peel it, pear', false],
  ['spans a comma with a long gap', 'peel ... FRUIT', 'peel it, pear', true],
  ['ends a long gap with the sentence', 'peel ... FRUIT', 'peel it. pear', false],
  ['finds a context term before the match', 'peel + FRUIT', 'pears to peel', true],
  ['ignores a distant context term', 'peel + FRUIT', 'pears are not fun to peel', false],
];

describe('createRuleMatcher', () => {
  for (const [behaviour, pattern, text, expected] of CASES) {
    test(behaviour, () => {
      assert.equal(matchesText(pattern, text), expected);
    });
  }

  test('drops a match near the unless term of its rule', () => {
    assert.equal(matchesText('peel FRUIT', 'peel pears of plastic', 'plastic'), false);
  });
});
