import { z } from 'zod';

import { emailField, tokenField } from '../http/fields.js';
import { CONSENT_DECISION_PAGES, LINK_SENT_PAGE } from '../pages/messagePages.js';
import { createPageErrorHandler } from '../pages/pageErrorHandler.js';
import { sendAcknowledgement } from '../pages/sendPage.js';

const decisionBody = z.object({ token: tokenField, decision: z.enum(['grant', 'decline']) });
const linkBody = z.object({ guardianEmail: emailField });

export async function registerConsentRoutes(app, { consentService, config }) {
  const errorHandler = createPageErrorHandler('consent', config);

  app.post(
    '/consent/confirm',
    { schema: { body: decisionBody }, errorHandler },
    async (request, reply) => {
      await consentService.recordDecision(request.body);
      return sendAcknowledgement(reply, CONSENT_DECISION_PAGES[request.body.decision]);
    },
  );

  app.post(
    '/consent/link',
    { schema: { body: linkBody }, errorHandler },
    async (request, reply) => {
      await consentService.requestConsentLinks(request.body.guardianEmail);
      return sendAcknowledgement(reply.code(202), LINK_SENT_PAGE);
    },
  );
}
