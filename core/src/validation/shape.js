import { isLocalDate } from '../dates.js';

// Predicates for parsed JSON of unknown origin. None of them throws, whatever the value.

export const isPlainObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isString = (value) => typeof value === 'string';

export const isBoolean = (value) => typeof value === 'boolean';

/** An id becomes a file name and an object key, so a name such as `constructor` is not one. */
export const isId = (value) =>
  isString(value) && /^[\w-]{1,150}$/.test(value) && !(value in Object.prototype);

export const isDate = (value) => isString(value) && /^\d{4}-/.test(value) && isLocalDate(value);

/** Accepts only the form of `toISOString`, in which string order is chronological order. */
export const isTimestamp = (value) => isString(value) && new Date(value).toJSON() === value;

export const matchOneOf = (options) => (value) => options.includes(value);

export const matchOptional = (isValid) => (value) => value === undefined || isValid(value);

export const matchNullish = (isValid) => (value) =>
  value === undefined || value === null || isValid(value);

export const matchArray = (isValidItem) => (value) =>
  Array.isArray(value) && value.every((item) => isValidItem(item));

/** `predicates` has one predicate for each field that is checked. Other fields may be present. */
export const matchObject = (predicates) => (value) =>
  isPlainObject(value) &&
  Object.entries(predicates).every(([fieldName, isValid]) => isValid(value[fieldName]));
