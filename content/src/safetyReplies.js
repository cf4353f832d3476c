import { z } from 'zod';

import { readJsonDocument } from './documents.js';
import { createTextSchema } from './fieldSchemas.js';
import { DEFAULT_CONTENT_DIRECTORY } from './sourceFiles.js';

const safetyRepliesSchema = z.record(z.string(), createTextSchema());

/** Returns `{data, problems}`. The replies ship with a release, so they are no part of a bundle. */
export function loadSafetyReplies() {
  return readJsonDocument(DEFAULT_CONTENT_DIRECTORY, 'safetyReplies.json', safetyRepliesSchema);
}
