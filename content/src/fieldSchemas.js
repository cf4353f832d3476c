import { countCharacters, isBlank } from '@stillspark/core';
import { z } from 'zod';

import { countWords, findBodyMarkupIssues, findPlainTextMarkupIssues } from './markdown.js';

export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function addMarkupIssues(context, issues) {
  for (const { value, message } of issues) {
    context.addIssue({ code: 'custom', message, params: { value } });
  }
}

export const requiredString = z
  .string()
  .trim()
  .refine((text) => !isBlank(text), 'This is empty. Write something here.');

export function createTextSchema(maxLength = Infinity) {
  return requiredString.superRefine((text, context) => {
    const length = countCharacters(text);
    if (length > maxLength) {
      const message = `This has ${length} characters. Shorten it to ${maxLength} or fewer.`;
      context.addIssue({ code: 'custom', message });
    }
    addMarkupIssues(context, findPlainTextMarkupIssues(text));
  });
}

export function createBodySchema(minWordCount, maxWordCount) {
  return z.string().superRefine((body, context) => {
    const wordCount = countWords(body);
    if (wordCount < minWordCount || wordCount > maxWordCount) {
      const message = `The text must have ${minWordCount} to ${maxWordCount} words.`;
      context.addIssue({ code: 'custom', message, params: { value: `${wordCount} words` } });
    }
    addMarkupIssues(context, findBodyMarkupIssues(body));
  });
}

export function createListSchema(itemSchema, minLength, maxLength) {
  const describeLength = ({ input }) =>
    `This list must have ${minLength} to ${maxLength} items, but it has ${input.length}.`;
  return z
    .array(itemSchema)
    .refine(({ length }) => length >= minLength && length <= maxLength, { error: describeLength });
}

function requireFieldWith(fieldName, otherFieldName) {
  return z.refine((item) => item[fieldName] !== null, {
    when: ({ value }) => Boolean(value?.[otherFieldName]),
    path: [fieldName],
    message: `This field is needed together with ${otherFieldName}. Add it or remove both.`,
  });
}

/** Returns a strict object schema with `shape` and the two review fields, which default to null. */
export function createItemSchema(shape) {
  const reviewDate = z.iso.date('Write the date as year-month-day, such as 2027-03-04.');
  return z
    .strictObject({
      ...shape,
      reviewedBy: createTextSchema().nullable().default(null),
      reviewedOn: reviewDate.nullable().default(null),
    })
    .check(
      requireFieldWith('reviewedBy', 'reviewedOn'),
      requireFieldWith('reviewedOn', 'reviewedBy'),
    );
}

export const positiveInteger = z.int().min(1, 'This must be 1 or more.');
