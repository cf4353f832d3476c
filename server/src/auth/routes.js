import { z } from 'zod';

import { emailField, passwordField, textField, timeZoneField, tokenField } from '../http/fields.js';
import { LINK_SENT_PAGE } from '../pages/messagePages.js';
import { createPageErrorHandler } from '../pages/pageErrorHandler.js';
import { sendAcknowledgement } from '../pages/sendPage.js';

const signUpBody = z.object({
  email: emailField,
  password: passwordField.nullish(),
  birthYear: z.int(),
  hasHadBirthday: z.boolean().nullish(),
  country: z
    .string()
    .trim()
    .regex(/^[a-z]{2}$/i, 'expected a two-letter country code')
    .toUpperCase(),
  timezone: timeZoneField,
  guardianEmail: emailField.nullish(),
  hasAcceptedPrivacyNotice: z.literal(true),
});

const signInBody = z
  .object({ email: emailField, password: textField.optional(), linkToken: tokenField.optional() })
  .refine(({ password, linkToken }) => (password === undefined) !== (linkToken === undefined), {
    path: ['password'],
    message: 'expected exactly one of password and linkToken',
  });

const linkBody = z.object({ email: emailField });

export async function registerPublicAuthRoutes(
  app,
  { rateLimits, signInService, signUpService, config },
) {
  const errorHandler = createPageErrorHandler('sign_in', config);

  app.post('/auth/signup', { schema: { body: signUpBody } }, async (request, reply) => {
    await rateLimits.signUps.enforceLimit(request.ip);
    const signedInAccount = await signUpService.createAccount(request.body);
    return signedInAccount ? reply.code(201).send(signedInAccount) : reply.code(202).send({});
  });

  app.post('/auth/signin', { schema: { body: signInBody } }, async ({ body }) =>
    body.linkToken === undefined
      ? signInService.signInWithPassword(body)
      : signInService.signInWithLink(body),
  );

  app.post('/auth/link', { schema: { body: linkBody }, errorHandler }, async (request, reply) => {
    await signInService.requestSignInLink(request.body.email);
    return sendAcknowledgement(reply.code(202), LINK_SENT_PAGE);
  });
}

export async function registerSignOutRoutes(app, { sessionService }) {
  app.post('/auth/signout', async (request, reply) => {
    await sessionService.endSession(request.caller.session);
    return reply.code(204).send();
  });
}
