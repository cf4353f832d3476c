import { z } from 'zod';

import { emailField, tokenField } from '../http/fields.js';

const decisionBody = z.object({ token: tokenField, decision: z.enum(['grant', 'decline']) });
const linkBody = z.object({ guardianEmail: emailField });

export async function consentRoutes(app, { consentService }) {
  app.post('/consent/confirm', { schema: { body: decisionBody } }, async (request) => {
    await consentService.recordDecision(request.body);
    return {};
  });

  app.post('/consent/link', { schema: { body: linkBody } }, async (request, reply) => {
    await consentService.requestConsentLinks(request.body.guardianEmail);
    return reply.code(202).send({});
  });
}
