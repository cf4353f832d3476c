// Logs hold no bodies, e-mail addresses, IP addresses, tokens or query strings.
import { LogController } from 'fastify';
import { destination as createDestination, pino } from 'pino';

// Buffering saves a system call for each request. pino flushes the buffer when the process exits.
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Leaves out the message and the details: PostgreSQL and SMTP errors quote the rejected values. */
function serializeError(error) {
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  return { type: error.name, code: error.code, responseCode: error.responseCode, frames };
}

/** The route is the registered pattern, so it cannot contain anything that a client typed. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger() {
  const serializers = { err: serializeError, req: serializeRequest };
  return pino({ serializers }, createDestination(BUFFER_OPTIONS));
}

/** Writes one line for each request, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const { statusCode, elapsedTime } = reply;
    const entry = { req: request, statusCode, durationMs: Math.round(elapsedTime) };
    if (error) reply.log.error({ ...entry, err: error }, 'response failed');
    else reply.log.info(entry, 'request completed');
  }
}
