// Request fields that several routes share. The rules themselves are in core.
import {
  isTimeOfDay,
  normalizeEmail,
  validateEmail,
  validateFocusAreas,
  validatePassword,
} from '@stillspark/core';
import { z } from 'zod';

import { isTimeZone } from '../time.js';

/** Adapts a core validator, which returns an error code or null, to a zod refinement. */
function toRefinement(validateValue) {
  return (value, context) => {
    const errorCode = validateValue(value);
    if (errorCode !== null) context.addIssue({ code: 'custom', message: errorCode });
  };
}

// PostgreSQL rejects NUL in text.
export const textField = z.string().refine((text) => !text.includes('\0'), 'contains NUL');

export const emailField = z
  .string()
  .superRefine(toRefinement(validateEmail))
  .transform(normalizeEmail);

export const passwordField = textField.superRefine(toRefinement(validatePassword));

export const tokenField = textField.trim();

export const timeZoneField = z.string().refine(isTimeZone, 'expected an IANA time zone name');

export const focusAreasField = z.array(z.string()).superRefine(toRefinement(validateFocusAreas));

export const reminderTimeField = z.string().refine(isTimeOfDay, 'expected a time as HH:mm');
