import { z } from 'zod';

const clockBody = z.object({ offsetMs: z.number() });
const entitlementBody = z
  .object({
    plan: z.enum(['none', 'monthly', 'annual']),
    trialEndsAt: z.iso.datetime(),
    periodEndsAt: z.iso.datetime().nullable(),
    willRenew: z.boolean(),
    introUsed: z.boolean(),
  })
  .partial();

/** Routes through which the development panel and the app's tests control the API. */
export async function registerControlRoutes(app, { repositories, jobQueue, mailer, clock }) {
  app.get('/dev/mail', async () => ({
    messages: mailer.messages.map(({ to, subject, text }) => ({ to, subject, text })),
  }));

  app.get('/dev/clock', async () => ({ offsetMs: clock.offsetMs }));

  app.put('/dev/clock', { schema: { body: clockBody } }, async (request) => {
    clock.offsetMs = request.body.offsetMs;
    // In production this job would have run during the skipped time.
    await jobQueue.addJob('purge_expired_records');
    return { offsetMs: clock.offsetMs };
  });

  app.put(
    '/dev/entitlements/:userId',
    { schema: { body: entitlementBody } },
    async (request, reply) => {
      const entitlement = await repositories.entitlements.findByUserId(request.params.userId);
      if (!entitlement) return reply.callNotFound();
      await repositories.entitlements.update({ ...entitlement, ...request.body });
      return reply.code(204).send();
    },
  );
}
