import { coachSafetyNotice, privacyNotice, terms } from '@stillspark/content/legal';

/** The keys are the values of the Legal route's `documentId`. */
export const LEGAL_DOCUMENTS = { privacyNotice, terms, coachSafetyNotice };
