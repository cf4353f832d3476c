import { z } from 'zod';
import {
  createPhraseSchema,
  createQuestionSchema,
  createStatementSchema,
  createVariantsSchema,
  patterns,
  question,
  questions,
  quickReplies,
  quickReply,
  statement,
  statements,
  suggestion,
  wordList,
} from './fieldSchemas.js';

const id = z.string().regex(/^[a-z_]+$/, 'Use only lower-case letters and underscores.');
const flag = z.boolean().default(false);
const path = z.enum(['vent', 'think', 'plan', 'savour']);

const createFileSchema = (shape) =>
  z.strictObject({
    title: z.string(),
    reviewedBy: z.string().nullable(),
    reviewedOn: z.iso.date().nullable(),
    ...shape,
  });

/** Entries that are recognized by their patterns. When several match, the first one wins. */
const createEntriesSchema = (shape) =>
  z.record(id, z.strictObject({ patterns, exceptions: patterns.default([]), ...shape }));

const subjectShape = {
  summary: createPhraseSchema('summary'),
  reflections: statements,
  details: z.array(z.strictObject({ question, acknowledgement: statement })).default([]),
  questions: z.record(id, questions).default({}),
  actions: z.array(id).default([]),
  suggestion: suggestion.optional(),
  needsAdult: flag,
};

// Four words are reserved for `entryPrefix`.
const limitShape = {
  reflections: statements,
  questions: createVariantsSchema(createQuestionSchema(15)),
};

const cues = createEntriesSchema({
  isMinor: flag,
  reflections: statements,
  questions: z.record(id, questions).default({}),
});

const stage = z.strictObject({
  questions,
  quickReplies: quickReplies.optional(),
  simpler: z.strictObject({ questions, quickReplies: quickReplies.optional() }).optional(),
  isHypothetical: flag,
  answers: createEntriesSchema({
    reflections: statements,
    questions: questions.optional(),
    quickReplies: quickReplies.optional(),
    suggestion: suggestion.optional(),
  }).default({}),
  acknowledgements: statements.default([]),
});

export const DIRECTORY_SCHEMAS = {
  topics: createFileSchema({
    ...subjectShape,
    phrase: createPhraseSchema('topic'),
    defaultPath: path.optional(),
    takesPriority: flag,
    relatedTopics: z.array(id).default([]),
    personGroups: z.array(id).default([]),
    keywords: z.strictObject({ strong: patterns, weak: patterns }).optional(),
    acknowledgements: statements.default([]),
    cues: cues.default({}),
    situations: createEntriesSchema({ ...subjectShape, takesPriority: flag }).default({}),
  }),
  stages: createFileSchema({ stages: z.record(id, stage) }),
  restricted: createFileSchema({
    exceptions: patterns.default([]),
    cases: createEntriesSchema(limitShape),
    actions: z.array(id).default([]),
    generalCase: z.strictObject(limitShape),
    insistence: z.strictObject({ patterns, reflections: statements }),
    followUp: z.strictObject({ questions, adultQuestions: questions }).optional(),
  }),
};

export const FILE_SCHEMAS = {
  language: createFileSchema({
    ignoredWords: wordList,
    spellings: z.record(z.string(), wordList),
    nearMissWords: wordList,
    emoji: z.record(z.string(), z.array(z.string())),
    wordClasses: z.record(id, wordList),
    negations: wordList,
    linkingWords: wordList,
    selfWords: wordList,
    foreignWords: wordList,
  }),
  intents: createFileSchema({
    intents: createEntriesSchema({
      effect: z.enum([
        'acknowledge',
        'advise',
        'answer',
        'clarify',
        'end',
        'offer_paths',
        'restart',
        'resume',
        'simplify',
        'skip',
      ]),
      reflections: statements,
      questions: questions.optional(),
      suggestion: suggestion.optional(),
    }),
    signals: createEntriesSchema({}),
  }),
  hints: createFileSchema({ hints: createEntriesSchema({ isSubject: flag }) }),
  feelings: createFileSchema({
    feelings: createEntriesSchema({
      phrase: createPhraseSchema('feeling'),
      isPleasant: flag,
      reflections: statements,
    }),
  }),
  cues: createFileSchema({ cues }),
  slots: createFileSchema({
    people: createEntriesSchema({ phrase: createPhraseSchema('person'), group: id }),
    times: createEntriesSchema({ phrase: createPhraseSchema('time') }),
    values: createEntriesSchema({ phrase: createPhraseSchema('value') }),
  }),
  actions: createFileSchema({
    actions: createEntriesSchema({
      label: quickReply,
      phrase: createPhraseSchema('action'),
      suitsAnyTopic: flag,
      startsNow: flag,
      reflections: statements,
    }),
  }),
  transitions: createFileSchema({
    entryPrefix: createStatementSchema(4),
    statements: z.record(z.string(), statements),
    summaries: z.partialRecord(path, statements),
    adultQuestions: questions,
    nextStepReply: quickReply,
    reserveQuestions: questions,
  }),
};
