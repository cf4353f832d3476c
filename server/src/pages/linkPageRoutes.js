// Mail scanners open links, so no GET route consumes a token.
import { z } from 'zod';

import { GUARDIAN_FACTS } from '../consent/guardianFacts.js';
import { tokenField } from '../http/fields.js';
import { MAIL_TYPES } from '../mail/mailTypes.js';
import { LINK_REQUEST_PAGES } from './linkRequestPages.js';
import { createPageErrorHandler } from './pageErrorHandler.js';
import { sendPage } from './sendPage.js';

const tokenQuery = z.object({ token: tokenField });

/** For each token purpose, a function that returns the page behind a valid link. */
const TOKEN_PAGE_BUILDERS = {
  sign_in: ({ token, config }) => ({
    template: 'openApp',
    title: 'Sign in to Stillspark',
    paragraphs: ['One more tap and you’re in.'],
    appUrl: `${config.appLinkPrefix}signin?token=${token}`,
  }),

  verify_email: ({ token, config }) => ({
    template: 'openApp',
    title: 'Confirm your address',
    paragraphs: ['Finish in the app, where you’re signed in.'],
    appUrl: `${config.appLinkPrefix}verify-email?token=${token}`,
  }),

  consent: ({ token, user, config }) => ({
    template: 'consent',
    title: user.consentState === 'granted' ? 'Review your consent' : 'Can they use Stillspark?',
    isGranted: user.consentState === 'granted',
    email: user.email,
    facts: GUARDIAN_FACTS,
    contactEmail: config.contactEmail,
    token,
  }),

  delete_account: ({ token, user }) => ({
    template: 'deletion',
    title: 'Delete your account?',
    email: user.email,
    token,
  }),
};

export async function registerLinkPageRoutes(app, { emailTokenService, config }) {
  for (const [purpose, buildPage] of Object.entries(TOKEN_PAGE_BUILDERS)) {
    const options = {
      schema: { querystring: tokenQuery },
      errorHandler: createPageErrorHandler(purpose, config),
    };
    app.get(MAIL_TYPES[purpose].tokenPath, options, async (request, reply) => {
      const { token } = request.query;
      const user = await emailTokenService.getTokenUser(token, purpose);
      return sendPage(reply, buildPage({ token, user, config }));
    });
  }

  for (const page of Object.values(LINK_REQUEST_PAGES)) {
    if (page.form) app.get(page.form.action, async (request, reply) => sendPage(reply, page));
  }
  // The address that the store listings give for deleting an account without the app.
  app.get('/account/deletion', async (request, reply) =>
    sendPage(reply, LINK_REQUEST_PAGES.delete_account),
  );
}
