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

export function handleError(error, request, reply) {
  const { code, message, field, statusCode, retryAfterSeconds } = toApiError(error);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(statusCode).send({ error: { code, message, field } });
}
