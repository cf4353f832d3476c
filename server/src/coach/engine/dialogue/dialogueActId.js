// A `dialogueActId` is the dialogue state after a reply, followed by the keys of the reply's lines.
// It holds only keys of script ids, so the topic outlives the context without any user text.
import { createKey } from '../createKey.js';
import { PATH_STAGES, TRACKED_STAGES } from './stages.js';

const SEPARATOR = ':';

const createIdField = (collectionName) => ({
  encode: (id) => (id === null ? '' : createKey(id)),
  decode: (key, script) => {
    const id = script.idsByKey.get(key);
    return script[collectionName].has(id) ? id : null;
  },
});
const PATH_FIELD = {
  encode: (path) => path ?? '',
  decode: (text) => (Object.hasOwn(PATH_STAGES, text) ? text : null),
};
const FLAG_FIELD = { encode: (isSet) => (isSet ? '1' : '0'), decode: (text) => text === '1' };
const DIGIT_FIELD = { encode: String, decode: (text) => (/^\d$/.test(text) ? Number(text) : 0) };
const STAGE_SET_FIELD = {
  encode: (stageIds) =>
    TRACKED_STAGES.map((id) => FLAG_FIELD.encode(stageIds.includes(id))).join(''),
  decode: (text) => TRACKED_STAGES.filter((_, index) => FLAG_FIELD.decode(text[index])),
};

const STATE_FIELDS = Object.entries({
  stageId: createIdField('stages'),
  topicId: createIdField('topics'),
  situationId: createIdField('situations'),
  personId: createIdField('people'),
  feelingId: createIdField('feelings'),
  valueId: createIdField('values'),
  actionId: createIdField('actions'),
  timeId: createIdField('times'),
  path: PATH_FIELD,
  candidateTopicId: createIdField('topics'),
  candidateSituationId: createIdField('situations'),
  candidateActionId: createIdField('actions'),
  restrictedTopicId: createIdField('restrictedTopics'),
  restrictedTurnCount: DIGIT_FIELD,
  retryCount: DIGIT_FIELD,
  unrecognizedCount: DIGIT_FIELD,
  needsAdult: FLAG_FIELD,
  hasSuggested: FLAG_FIELD,
  completedStages: STAGE_SET_FIELD,
});

export function encodeDialogueActId({ state, statementKey, questionKey }) {
  const fields = STATE_FIELDS.map(([name, field]) => field.encode(state[name]));
  return [...fields, statementKey, questionKey].join(SEPARATOR);
}

/** Returns `{state, lineKeys}`, or null for an id that this script cannot have produced. */
export function decodeDialogueActId(dialogueActId, script) {
  const parts = dialogueActId.split(SEPARATOR);
  const lineKeys = parts.slice(STATE_FIELDS.length);
  if (lineKeys.length !== 2) return null;

  const state = {};
  STATE_FIELDS.forEach(([name, field], index) => {
    state[name] = field.decode(parts[index], script);
  });
  return state.stageId === null ? null : { state, lineKeys };
}
