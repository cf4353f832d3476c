import { FALLBACK_COUNTRY_CODE, FOCUS_AREAS } from '@stillspark/core';
import { z } from 'zod';

import {
  createBodySchema,
  createEnumSchema,
  createItemSchema,
  createListSchema,
  createTextSchema,
  icon,
  id,
  positiveInteger,
  requiredString,
  topic,
} from './fieldSchemas.js';

export const TIP_FEELINGS = [
  'stressed',
  'anxious',
  'overwhelmed',
  'sad',
  'lonely',
  'angry',
  'tired',
  'numb',
  'embarrassed',
  'insecure',
];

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

const tip = createItemSchema({
  id,
  situation: text,
  area: createEnumSchema(['school', 'friends', 'home', 'online', 'sleep', 'feeling_off']),
  topic,
  icon,
  validation: text,
  steps: createListSchema(text, 3, 5),
  hasBreathing: z.boolean(),
  feelings: z.array(createEnumSchema(TIP_FEELINGS)),
});

const journalPrompt = createItemSchema({
  id,
  kind: createEnumSchema(['day', 'feelings', 'letting_go']),
  text: createTextSchema(60),
});

const reward = createItemSchema({
  id,
  title: text,
  levelRequired: positiveInteger,
  kind: createEnumSchema(['theme', 'badge', 'sticker']),
});

const phoneNumber = z
  .string()
  .trim()
  .regex(/^\+?\d[\d -]*\d$/, 'A phone number has only digits, spaces and hyphens.');

const helpline = z.strictObject({
  name: requiredString,
  phoneNumber: phoneNumber.nullable(),
  smsNumber: phoneNumber.optional(),
  smsKeyword: requiredString.optional(),
  url: z.url({ protocol: /^https$/, error: 'Write a full address, from https:// on.' }).optional(),
  openingHours: requiredString.optional(),
  note: requiredString.optional(),
  audience: createEnumSchema(['youth', 'all']),
  topics: createListSchema(createEnumSchema(['crisis', 'abuse', 'general']), 1, 3),
});

const country = createItemSchema({
  code: z.string().regex(/^[A-Z]{2}$/, 'A country code is two capital letters, such as IE.'),
  name: requiredString,
  consentAge: z.int().refine((age) => age >= 13 && age <= 18, 'This must be from 13 to 18.'),
  emergencyNumber: phoneNumber.nullable(),
  policeNumber: phoneNumber.optional(),
  helplines: createListSchema(helpline, 1, 10),
});

function createFileSchema(itemSchema) {
  return z.array(itemSchema).refine((items) => items.length > 0, 'This list is empty.');
}

/** The schema of each `<name>.json` file, by the name of its collection in the library. */
export const LIST_SCHEMAS = {
  tips: createFileSchema(tip),
  journalPrompts: createFileSchema(journalPrompt),
  rewards: createFileSchema(reward),
  countries: createFileSchema(country).refine(
    (countries) => countries.some(({ code }) => code === FALLBACK_COUNTRY_CODE),
    {
      message: 'The entry with this code is missing. It serves every country that is not listed.',
      params: { value: FALLBACK_COUNTRY_CODE },
    },
  ),
};
