// builtIn.js imports these files as they are, so ids and choices must match exactly.
import {
  CONTENT_ICON_NAMES,
  FALLBACK_COUNTRY_CODE,
  FOCUS_AREAS,
  JOURNAL_PROMPT_KINDS,
  TIP_AREAS,
} from '@stillspark/core';
import { z } from 'zod';

import {
  createItemSchema,
  createListSchema,
  createTextSchema,
  ID_PATTERN,
  positiveInteger,
  requiredString,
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

const id = z
  .string()
  .regex(ID_PATTERN, 'An id is lower-case words joined by hyphens, such as exam-nerves.');
const text = createTextSchema();

const tip = createItemSchema({
  id,
  situation: text,
  area: z.enum(TIP_AREAS),
  topic: z.enum(FOCUS_AREAS),
  icon: z.enum(CONTENT_ICON_NAMES),
  validation: text,
  steps: createListSchema(text, 3, 5),
  hasBreathing: z.boolean(),
  feelings: z.array(z.enum(TIP_FEELINGS)),
});

const journalPrompt = createItemSchema({
  id,
  kind: z.enum(JOURNAL_PROMPT_KINDS),
  text: createTextSchema(60),
});

const reward = createItemSchema({
  id,
  title: text,
  levelRequired: positiveInteger,
  kind: z.enum(['theme', 'badge', 'sticker']),
});

const phoneNumber = z
  .string()
  .regex(/^\+?\d[\d -]*\d$/, 'A phone number has only digits, spaces and hyphens.');

const helpline = z.strictObject({
  name: requiredString,
  phoneNumber: phoneNumber.nullable(),
  smsNumber: phoneNumber.optional(),
  smsKeyword: requiredString.optional(),
  url: z.url({ protocol: /^https$/, error: 'Write a full address, from https:// on.' }).optional(),
  openingHours: requiredString.optional(),
  note: requiredString.optional(),
  audience: z.enum(['youth', 'all']),
  topics: createListSchema(z.enum(['crisis', 'abuse', 'general']), 1, 3),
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
