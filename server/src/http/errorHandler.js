import { ApiError, createFieldError } from '../apiError.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.');
    return createFieldError(field || error.validationContext, message);
  }
  if (error.statusCode === 413) return new ApiError('payload_too_large');
  // Fastify's other client errors: malformed JSON or URL, unsupported media type.
  if (error.statusCode < 500) return new ApiError('invalid_request', { message: error.message });
  return new ApiError('internal_error');
}

/** Sets the status and headers for `error`, logs it if unexpected, and returns it as an ApiError. */
export function applyErrorStatus(error, reply) {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') reply.log.error({ err: error }, 'request failed');
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.code(apiError.statusCode);
  return apiError;
}

export function handleError(error, request, reply) {
  const { code, message, field } = applyErrorStatus(error, reply);
  return reply.send({ error: { code, message, field } });
}
