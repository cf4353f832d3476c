import { ENTRY_FIELDS, isLabel, ROUTINE_FIELDS } from './recordFields.js';
import {
  isId,
  isPlainObject,
  isString,
  isTimestamp,
  matchArray,
  matchObject,
  matchNullish,
  matchOptional,
} from './shape.js';

const isExampleList = matchOptional(matchArray(isLabel));
const hasEntryFields = matchObject({ ...ENTRY_FIELDS, typedTag: isString });
const hasSavedEntryFields = matchObject({ id: isId, createdAt: isTimestamp });
const isChoice = matchObject({
  situation: isString,
  options: matchArray(matchObject({ text: isLabel, feedback: isString })),
});
const isRating = matchObject({ question: isString, lowLabel: isString, highLabel: isString });
const isThoughtRecord = matchObject({
  questions: matchArray(matchObject({ prompt: isString, examples: isExampleList })),
});
const hasStepFields = matchObject({
  practice: matchObject({
    exercise: isString,
    whyItHelps: matchNullish(isString),
    interaction: matchNullish(matchObject({ type: isId })),
    reflectionPrompt: isString,
    reflectionExamples: isExampleList,
  }),
  pageIndex: Number.isInteger,
  responses: isPlainObject,
  text: isString,
});

function isValidInteraction(interaction, responses) {
  switch (interaction?.type) {
    case 'choice':
      return isChoice(interaction) && responses.every(Number.isInteger);
    case 'rating':
      return isRating(interaction) && responses.every(Number.isInteger);
    case 'thought_record':
      return isThoughtRecord(interaction) && responses.every(isString);
    default:
      return responses.length === 0;
  }
}

// By the part of a draft's id before its first hyphen, which names the editor.
const VALUE_PREDICATES = {
  coach: matchObject({ text: isString }),
  entry: (value, draftId) =>
    hasEntryFields(value) && (draftId === 'entry-new' || hasSavedEntryFields(value)),
  routine: matchObject(ROUTINE_FIELDS),
  step: (value) =>
    hasStepFields(value) &&
    isValidInteraction(value.practice.interaction, Object.values(value.responses)),
};

export function isValidDraft(draft) {
  if (!isId(draft?.id)) return false;
  const [editorName] = draft.id.split('-');
  return (
    Object.hasOwn(VALUE_PREDICATES, editorName) &&
    VALUE_PREDICATES[editorName](draft.value, draft.id)
  );
}
