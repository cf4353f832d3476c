import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loadCoachScript } from '@stillspark/content/coach';
import { compileScript } from '../compileScript.js';
import { decodeDialogueActId, encodeDialogueActId } from './dialogueActId.js';
import { INITIAL_STATE } from './state.js';

const script = compileScript(loadCoachScript());
const encodeState = (state) =>
  encodeDialogueActId({ state, statementKey: '1z141z3', questionKey: '1z141z3' });

describe('dialogueActId', () => {
  test('restores the encoded state', () => {
    const state = {
      ...INITIAL_STATE,
      stageId: 'time',
      topicId: 'school',
      path: 'plan',
      needsAdult: true,
      retryCount: 1,
      completedStages: ['situation', 'goal'],
    };

    assert.deepEqual(decodeDialogueActId(encodeState(state), script).state, state);
  });

  test('decodes to null in an unknown format', () => {
    assert.equal(decodeDialogueActId('school.question.3', script), null);
  });

  test('drops a situation that has left the script', () => {
    const dialogueActId = encodeState({ ...INITIAL_STATE, situationId: 'removed' });

    assert.equal(decodeDialogueActId(dialogueActId, script).state.situationId, null);
  });

  test('has at most 200 characters however long the ids are', () => {
    const idFields = Object.keys(INITIAL_STATE).filter((name) => name.endsWith('Id'));
    const ids = Object.fromEntries(idFields.map((name) => [name, 'x'.repeat(100)]));

    assert.ok(encodeState({ ...INITIAL_STATE, ...ids, path: 'savour' }).length <= 200);
  });
});
