import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { classifySafetyRisk } from '@stillspark/core';
import { loadLibrary } from '../index.js';
import { checkCoachScript, listCoachScriptSections, loadCoachScript } from './index.js';

/** Returns the problems of a copy of the script in which the sleep topic has one edit. */
function checkEditedScript(context, original, replacement) {
  const directory = mkdtempSync(path.join(tmpdir(), 'coach-script-'));
  context.after(() => rmSync(directory, { recursive: true }));
  cpSync(import.meta.dirname, directory, { recursive: true });
  const filePath = path.join(directory, 'topics/sleep.yaml');
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(original, replacement));
  return checkCoachScript(directory);
}

function listSuggestions(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value.suggestion ?? [], ...Object.values(value).map(listSuggestions)].flat();
}

describe('the coach script', () => {
  test('has no problems', () => {
    assert.deepEqual(checkCoachScript(), []);
  });

  test('suggests only existing free content', async () => {
    const { library } = await loadLibrary();
    const itemsByType = {
      tip: library.tips,
      article: library.articles,
      course: library.courses.filter(({ premium }) => !premium),
      help: [{ id: 'help-resources' }],
    };

    const unknownSuggestions = listSuggestions(loadCoachScript()).filter(
      ({ type, id }) => !itemsByType[type].some((item) => item.id === id),
    );

    assert.deepEqual(unknownSuggestions, []);
  });

  test('offers no quick reply that the safety screen flags', () => {
    const flaggedLines = listCoachScriptSections()
      .flatMap(({ lines }) => lines)
      .filter(({ id, text }) => /quickReplies|label$/.test(id) && classifySafetyRisk(text).flagged);

    assert.deepEqual(flaggedLines, []);
  });

  test('lists at least 900 distinct sentences for review', () => {
    const texts = listCoachScriptSections().flatMap(({ lines }) => lines.map(({ text }) => text));

    assert.ok(new Set(texts.filter((text) => /[.?]$/.test(text))).size >= 900);
  });
});

describe('checkCoachScript', () => {
  const QUESTION = 'What have your nights been like?';

  for (const [mistake, original, replacement, expectedMessage] of [
    ['two questions in one line', QUESTION, 'Why? When?', /^Ask one question/],
    ['an over-long question', QUESTION, `${'Why '.repeat(19)}now?`, /^Use at most 19 words/],
    ['an unknown placeholder', QUESTION, 'How is {pet}?', /^Between \{ and \}/],
    ['an invalid pattern', 'night terrors', 'night (terrors)', /not a valid pattern/],
    ['an ignored word in a pattern', 'night terrors', 'really|night terrors', /ignoredWords/],
    ['an unknown action', 'wind_down', 'count_sheep', /no action with this name/],
    ['a situation name used twice', '  nightmares:', '  breakup:', /^Another topic/],
  ]) {
    test(`reports ${mistake}`, (context) => {
      const [problem] = checkEditedScript(context, original, replacement);

      assert.match(problem.message, expectedMessage);
    });
  }
});
