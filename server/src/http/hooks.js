import { ApiError } from '../apiError.js';

/** Returns a hook that sets `request.caller` from the bearer token. */
export function createAuthenticationHook(sessionService) {
  return async (request) => {
    const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!sessionToken) throw new ApiError('unauthorized');
    request.caller = await sessionService.authenticateToken(sessionToken);
  };
}

export function createPublicRateLimitHook(rateLimits) {
  return async (request) => {
    await rateLimits.publicRequests.enforceLimit(request.ip);
  };
}

export async function requireConsent(request) {
  if (request.caller.user.consentState === 'pending') throw new ApiError('consent_pending');
}

/** `/health` is exempt because a load balancer probes it without forwarding headers. */
export async function requireTls(request) {
  if (request.protocol !== 'https' && request.routeOptions.url !== '/health') {
    throw new ApiError('tls_required');
  }
}
