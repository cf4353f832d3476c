import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { ApiError } from '../apiError.js';
import { NOT_FOUND_PAGE } from '../pages/messagePages.js';
import { sendPage } from '../pages/sendPage.js';
import { handleError } from './errorHandler.js';

// The largest valid body is a full coach context in escaped emoji, just under 300 kB.
const BODY_LIMIT_BYTES = 320 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// Built once: @fastify/helmet would parse these options again for every request.
const setSecurityHeaders = helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });

/** Many clients send a JSON content type with a request that has no body; Fastify refuses that. */
function allowEmptyJsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Fastify closes only idle connections, so a busy one would delay shutdown by its keep-alive. */
function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

async function handleNotFound(request, reply) {
  if (!request.headers.accept?.includes('text/html')) throw new ApiError('not_found');
  return sendPage(reply.code(404), NOT_FOUND_PAGE);
}

/** Returns a Fastify instance with validation, error responses and security headers. */
export function createHttpServer(serverOptions) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
    ...serverOptions,
  });
  allowEmptyJsonBody(app);
  closeConnectionsOnShutdown(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  app.register(formBody);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
  });
  return app;
}
