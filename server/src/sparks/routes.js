import { isLocalDate, MAX_SPARK_EVENTS_PER_REQUEST } from '@stillspark/core';
import { z } from 'zod';

import { textField } from '../http/fields.js';

const MAX_DEDUPE_KEY_LENGTH = 300;

// JavaScript parses the year 0 and signed years, which PostgreSQL rejects.
const isStorableDate = (value) => isLocalDate(value) && value >= '0001-01-01';

const uploadedEvent = z.object({
  dedupeKey: textField
    .max(MAX_DEDUPE_KEY_LENGTH)
    .refine((key) => key.isWellFormed(), 'contains a lone surrogate'),
  localDate: z.string().refine(isStorableDate, 'expected a date as YYYY-MM-DD'),
});
const uploadBody = z.object({
  events: z.array(uploadedEvent).min(1).max(MAX_SPARK_EVENTS_PER_REQUEST),
});

export async function registerSparkRoutes(app, { sparkService }) {
  app.post('/spark-events', { schema: { body: uploadBody } }, async (request) =>
    sparkService.recordEvents(request.caller.user, request.body.events),
  );

  app.get('/spark-events', async (request) => ({
    events: await sparkService.listEvents(request.caller.user.id),
  }));
}
