import { isValidDraft } from './drafts.js';
import { validateJournalEntry } from './journal.js';
import { ENTRY_FIELDS, isAnswerList, isLabel, ROUTINE_FIELDS } from './recordFields.js';
import { validateRoutineDays, validateRoutineName } from './routine.js';
import {
  isBoolean,
  isDate,
  isId,
  isString,
  isTimestamp,
  matchArray,
  matchObject,
  matchOneOf,
  matchNullish,
  matchOptional,
} from './shape.js';

export { isPlainObject } from './shape.js';

const matchRecord = (predicates) =>
  matchObject({ id: isId, createdAt: isTimestamp, updatedAt: isTimestamp, ...predicates });

const hasEntryFields = matchRecord(ENTRY_FIELDS);
const hasRoutineFields = matchRecord({ ...ROUTINE_FIELDS, enabled: isBoolean });

const RECORD_PREDICATES = {
  journalEntries: (entry) => hasEntryFields(entry) && validateJournalEntry(entry) === null,
  moodCheckIns: matchRecord({
    date: isDate,
    mood: ENTRY_FIELDS.mood,
    feelings: matchArray(isLabel),
  }),
  drafts: isValidDraft,
  enrollments: matchRecord({
    courseId: isId,
    startedAt: isTimestamp,
    completedStepIds: matchArray(isId),
    lastCompletedAt: matchNullish(isTimestamp),
    lastCompletionDate: matchNullish(isDate),
    lastActivityDate: isDate,
    state: matchOneOf(['active', 'paused', 'completed']),
  }),
  reflections: matchRecord({
    enrollmentId: isId,
    stepId: isId,
    prompt: isString,
    text: isString,
    answers: isAnswerList,
  }),
  routines: (routine) =>
    hasRoutineFields(routine) &&
    validateRoutineName(routine.name) === null &&
    validateRoutineDays(routine.days) === null,
  routineChecks: matchRecord({ routineId: isId, date: isDate }),
  conversations: matchRecord({
    title: isLabel,
    topic: matchNullish(isId),
    preview: matchNullish(isString),
  }),
  messages: matchRecord({
    conversationId: isId,
    role: matchOneOf(['user', 'coach', 'system']),
    text: isString,
    flagged: isBoolean,
    isPending: matchNullish(isBoolean),
    hasSharedEntry: matchNullish(isBoolean),
    sharedEntry: matchOptional(isString),
    dialogueActId: matchOptional(isString),
    topic: matchNullish(isId),
    quickReplies: matchOptional(matchArray(isLabel)),
    suggestion: matchOptional(matchObject({ type: isId, id: isId })),
    risk: matchOptional(
      matchObject({ category: matchNullish(isId), isMedicalEmergency: isBoolean }),
    ),
  }),
};

/** Returns true when `record`, from a restored file, has everything that the screens rely on. */
export function isValidRecord(collectionName, record) {
  return (
    Object.hasOwn(RECORD_PREDICATES, collectionName) && RECORD_PREDICATES[collectionName](record)
  );
}
