import { z } from 'zod';

import {
  emailField,
  focusAreasField,
  passwordField,
  reminderTimeField,
  timeZoneField,
  tokenField,
} from '../http/fields.js';
import { ACCOUNT_DELETED_PAGE, LINK_SENT_PAGE } from '../pages/messagePages.js';
import { createPageErrorHandler } from '../pages/pageErrorHandler.js';
import { sendAcknowledgement } from '../pages/sendPage.js';

const onboardingBody = z.object({ focusAreas: focusAreasField, reminderTime: reminderTimeField });
const changesBody = onboardingBody
  .extend({
    timezone: timeZoneField,
    email: emailField,
    password: passwordField,
    guardianEmail: emailField,
  })
  .partial();
const tokenBody = z.object({ token: tokenField });
const linkBody = z.object({ email: emailField });

export async function registerAccountRoutes(app, { accountService, dataRightsService, clock }) {
  app.get('/account', async (request) => accountService.getAccount(request.caller));

  app.patch('/account', { schema: { body: changesBody } }, async (request) =>
    accountService.updateAccount(request.caller, request.body),
  );

  app.post('/account/verify-email', { schema: { body: tokenBody } }, async (request) =>
    accountService.verifyEmail(request.caller, request.body.token),
  );

  app.get('/account/backup-key', async (request) => {
    const { backupKey } = await accountService.getUser(request.caller);
    return { backupKey };
  });

  // The app lock's reset waits by this clock, because a phone's clock can be set forward.
  app.get('/time', async () => ({ now: clock.getNow() }));

  app.get('/export', async (request) =>
    dataRightsService.exportData(await accountService.getUser(request.caller)),
  );

  app.delete('/account', async (request, reply) => {
    await dataRightsService.deleteAccount(request.caller.user.id);
    return reply.code(204).send();
  });
}

export async function registerOnboardingRoutes(app, { accountService }) {
  app.post('/account/onboarding', { schema: { body: onboardingBody } }, async (request) =>
    accountService.completeOnboarding(request.caller.user.id, request.body),
  );
}

export async function registerDeletionLinkRoutes(app, { dataRightsService, config }) {
  const errorHandler = createPageErrorHandler('delete_account', config);

  app.post(
    '/account/deletion/link',
    { schema: { body: linkBody }, errorHandler },
    async (request, reply) => {
      await dataRightsService.requestDeletionLink(request.body.email);
      return sendAcknowledgement(reply.code(202), LINK_SENT_PAGE);
    },
  );

  app.post(
    '/account/deletion/confirm',
    { schema: { body: tokenBody }, errorHandler },
    async (request, reply) => {
      await dataRightsService.deleteAccountByLink(request.body.token);
      return sendAcknowledgement(reply, ACCOUNT_DELETED_PAGE);
    },
  );
}
