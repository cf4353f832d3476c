import { hasPremiumAccess } from '@stillspark/core';
import { z } from 'zod';

const bundleQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

/** Returns true when an Accept-Encoding header lists gzip with a weight above zero. */
function acceptsGzip(acceptEncoding = '') {
  const match = acceptEncoding.match(/\bgzip(?:\s*;\s*q=([\d.]+))?/i);
  return match !== null && Number(match[1] ?? 1) > 0;
}

export async function registerContentRoutes(app, { contentService, clock }) {
  app.get('/content/bundle', { schema: { querystring: bundleQuery } }, async (request, reply) => {
    const body = await contentService.findBundleBody({
      clientVersion: request.query.since,
      includesPremium: hasPremiumAccess(request.caller.entitlement, clock.getNow()),
    });
    if (!body) return reply.code(204).send();

    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (!acceptsGzip(request.headers['accept-encoding'])) return reply.send(body.json);
    return reply.header('content-encoding', 'gzip').send(body.gzip);
  });
}
