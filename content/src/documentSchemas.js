import { CONTENT_ICON_NAMES, FOCUS_AREAS } from '@stillspark/core';
import { z } from 'zod';

import {
  createBodySchema,
  createItemSchema,
  createListSchema,
  createTextSchema,
  positiveInteger,
} from './fieldSchemas.js';

const lowerCaseString = z.string().trim().toLowerCase();
const topic = lowerCaseString.pipe(z.enum(FOCUS_AREAS));
const icon = lowerCaseString.pipe(z.enum(CONTENT_ICON_NAMES));
const text = createTextSchema();
const chipText = createTextSchema(40);
const scaleLabel = createTextSchema(20);

const choiceOption = z.strictObject({ text, feedback: text });
const thoughtRecordQuestion = z.strictObject({
  prompt: text,
  examples: createListSchema(chipText, 0, 3).default([]),
});

const interaction = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('breathing') }),
  z.strictObject({ type: z.literal('grounding') }),
  z.strictObject({
    type: z.literal('rating'),
    question: text,
    lowLabel: scaleLabel,
    highLabel: scaleLabel,
  }),
  z.strictObject({
    type: z.literal('choice'),
    situation: text,
    options: createListSchema(choiceOption, 2, 4),
  }),
  z.strictObject({
    type: z.literal('thought_record'),
    questions: createListSchema(thoughtRecordQuestion, 2, 4),
  }),
]);

export const courseSchema = createItemSchema({
  title: text,
  topic,
  focusAreas: createListSchema(topic, 1, FOCUS_AREAS.length),
  icon,
  premium: z.boolean(),
  retired: z.boolean().default(false),
  position: positiveInteger,
  outcomes: createListSchema(text, 3, 4),
  body: createTextSchema(90),
});

export const stepSchema = createItemSchema({
  title: createTextSchema(40),
  body: createBodySchema(120, 220),
  exercise: text,
  whyItHelps: text,
  reflectionPrompt: text,
  reflectionExamples: createListSchema(chipText, 2, 3),
  interaction: interaction.optional(),
});

export const articleSchema = createItemSchema({
  title: text,
  topic,
  icon,
  body: createBodySchema(250, 500),
});
