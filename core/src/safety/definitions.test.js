import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import * as definitions from './definitions.js';
import { getLanguage, splitEntries } from './language.js';
import { parsePattern } from './patternParser.js';
import { createTokenizer } from './tokenizer.js';

const { termClasses } = definitions;
const rules = Object.values(definitions).filter(Array.isArray).flat();
const patternSources = rules.flatMap(({ patterns }) => patterns);
const entries = splitEntries([
  ...Object.values(termClasses).flat(),
  ...rules.flatMap(({ unless }) => unless ?? []),
  ...patternSources
    .map(parsePattern)
    .flatMap(({ elements, contextTerms }) => [
      ...elements.map(({ term }) => term),
      ...contextTerms,
    ]),
]);
const phrases = [...new Set(entries)].filter((entry) => /^[a-z0-9 ]+$/.test(entry));

function removeFillerWords(phrase) {
  return phrase.split(' ').filter((word) => !getLanguage().fillerWords.has(word));
}

describe('safety definitions', () => {
  test('refer only to term classes that exist', () => {
    const unknownNames = entries.filter((entry) => /[A-Z]/.test(entry) && !termClasses[entry]);

    assert.deepEqual(unknownNames, []);
  });

  test('start every pattern with a required element', () => {
    const sources = patternSources.filter((source) => parsePattern(source).elements[0].isOptional);

    assert.deepEqual(sources, []);
  });

  test('have no phrase made only of filler words', () => {
    const emptyPhrases = phrases.filter((phrase) => removeFillerWords(phrase).length === 0);

    assert.deepEqual(emptyPhrases, []);
  });

  test('spell every phrase as it is after normalization', () => {
    const tokenizeText = createTokenizer(phrases.flatMap(removeFillerWords));
    const unreachablePhrases = phrases.filter((phrase) => {
      const words = tokenizeText(phrase).map(({ word }) => word);
      return words.slice(1, -1).join(' ') !== removeFillerWords(phrase).join(' ');
    });

    assert.deepEqual(unreachablePhrases, []);
  });

  test('take at most 300 KB with the model', () => {
    const directory = path.join(import.meta.dirname, '../../data/safety');
    const byteCount = readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.json'))
      .reduce((sum, fileName) => sum + statSync(path.join(directory, fileName)).size, 0);

    assert.ok(byteCount <= 300_000, `the data takes ${byteCount} bytes`);
  });
});
