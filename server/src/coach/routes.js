import { COACH_CONTEXT_MESSAGE_COUNT } from '@stillspark/core';
import { z } from 'zod';

import { textField } from '../http/fields.js';

// Screening comes before the length limits, which the service applies. This only bounds its work.
const screenedText = textField.max(10_000);

const message = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: screenedText }),
  z.object({
    role: z.enum(['coach', 'system']),
    text: screenedText.optional(),
    dialogueActId: textField.max(200).optional(),
  }),
]);

const messageBody = z.object({
  messageId: z.guid().toLowerCase(),
  messages: z
    .array(message)
    .min(1)
    .max(COACH_CONTEXT_MESSAGE_COUNT)
    .refine((messages) => messages.at(-1)?.role === 'user', 'the last role must be "user"'),
  sharedEntry: screenedText.optional(),
});

export async function registerCoachRoutes(app, { coachService }) {
  app.post('/coach/messages', { schema: { body: messageBody } }, async (request) =>
    coachService.answerMessage(request.caller, request.body),
  );
}
