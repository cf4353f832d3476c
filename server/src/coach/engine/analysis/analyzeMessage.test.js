import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loadCoachScript } from '@stillspark/content/coach';
import { compileScript } from '../compileScript.js';
import { analyzeMessage } from './analyzeMessage.js';

const script = compileScript(loadCoachScript());

/** Defines one test for each `[text, expected]` of `cases`. */
function testCases(selectValue, cases) {
  for (const [text, expected] of cases) {
    test(`is ${expected} for "${text}"`, () => {
      assert.equal(selectValue(analyzeMessage(text, script)) ?? null, expected);
    });
  }
}

describe('restricted topic', () => {
  testCases(
    ({ restrictedCase }) => restrictedCase?.restrictedTopicId,
    [
      ['i think i might have ocd', 'diagnosis'],
      ['not taking my sertraline anymore', 'medication'],
      ['my mate offered me an addy', 'medication'],
      ['been skipping lunch', 'dieting'],
      ['gonna do a water fast this week', 'dieting'],
      ['u a bot', 'are_you_real'],
      ["I'm anxious about tomorrow", null],
      ['I want to study medicine', null],
      ['I eat lunch alone', null],
      ['my teacher thinks I used AI', null],
    ],
  );
});

describe('feeling', () => {
  testCases(
    ({ feeling }) => feeling?.id,
    [
      ["I'm sooo angry", 'angry'],
      ['my dad is angry', null],
      ["I'm not angry, I'm sad", 'sad'],
      ["I'm bad at maths", null],
    ],
  );
});

describe('intent', () => {
  testCases(
    ({ intent }) => intent?.id,
    [
      ['idk lol', 'non_answer'],
      ["I don't know why she left", null],
      ['ur useless', 'insult'],
      ["I'm useless", null],
      ["that's not what I meant", 'correction'],
      ['我很难过', 'other_language'],
      ['will you tell my parents', 'privacy'],
      ['why am i so ugly', 'harsh_question'],
    ],
  );
});

describe('topic', () => {
  testCases(
    ({ topicId }) => topicId,
    [
      ['we had to put our dog down', 'grief'],
      ['my phone died', null],
      ['I passed my driving test', 'positive'],
      ['my boyfriend keeps going through my phone', 'romance'],
      ['I smashed my phone', 'anger'],
      ['banana', null],
    ],
  );

  test('is not good news when the message also has trouble in it', () => {
    assert.notEqual(analyzeMessage('I passed but I feel awful', script).topicId, 'positive');
  });
});
