import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildCallUrl, buildSmsUrl, sortHelplines } from './helplines.js';

function sortNames(topic, ...fieldList) {
  const defaults = { topics: ['crisis'], audience: 'all', openingHours: '24/7' };
  const helplines = fieldList.map((fields) => ({ ...defaults, ...fields }));
  return sortHelplines(helplines, topic).map(({ name }) => name);
}

describe('sortHelplines', () => {
  test('puts a line for the topic first', () => {
    const names = sortNames('abuse', { name: 'A' }, { name: 'B', topics: ['abuse'] });

    assert.deepEqual(names, ['B', 'A']);
  });

  test('puts a line that is always open before a youth line with unknown hours', () => {
    const youthLine = { name: 'A', audience: 'youth', openingHours: undefined };

    assert.deepEqual(sortNames('crisis', youthLine, { name: 'B' }), ['B', 'A']);
  });

  test('puts a youth line first among equals', () => {
    const names = sortNames('crisis', { name: 'A' }, { name: 'B', audience: 'youth' });

    assert.deepEqual(names, ['B', 'A']);
  });

  test('keeps a line for another topic', () => {
    assert.deepEqual(sortNames('abuse', { name: 'A' }), ['A']);
  });
});

describe('buildCallUrl', () => {
  test('removes separators', () => {
    assert.equal(buildCallUrl('1-800 422-4453'), 'tel:18004224453');
  });

  test('keeps leading zeros', () => {
    assert.equal(buildCallUrl('000'), 'tel:000');
  });
});

describe('buildSmsUrl', () => {
  const helpline = { smsNumber: '85258', smsKeyword: 'SHOUT' };

  test('adds the keyword after & on iOS', () => {
    assert.equal(buildSmsUrl(helpline, 'ios'), 'sms:85258&body=SHOUT');
  });

  test('adds the keyword after ? on Android', () => {
    assert.equal(buildSmsUrl(helpline, 'android'), 'sms:85258?body=SHOUT');
  });

  test('has no body without a keyword', () => {
    assert.equal(buildSmsUrl({ smsNumber: '0477 13 11 14' }, 'ios'), 'sms:0477131114');
  });
});
