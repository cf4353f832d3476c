import { accountRoutes, deletionLinkRoutes, onboardingRoutes } from './account/routes.js';
import { publicAuthRoutes, signOutRoutes } from './auth/routes.js';
import { coachRoutes } from './coach/routes.js';
import { consentRoutes } from './consent/routes.js';
import { contentRoutes } from './content/routes.js';
import { entitlementRoutes } from './entitlement/routes.js';
import { createHttpServer } from './http/createHttpServer.js';
import { healthRoutes } from './http/healthRoutes.js';
import {
  createAuthenticationHook,
  createPublicRateLimitHook,
  requireConsent,
} from './http/hooks.js';
import { linkPageRoutes } from './pages/linkPageRoutes.js';
import { staticPageRoutes } from './pages/staticPageRoutes.js';
import { createServices } from './services.js';
import { sparkRoutes } from './sparks/routes.js';

/**
 * Returns the Fastify application, not yet listening.
 *
 * `dependencies` holds `repositories`, `jobQueue`, `rateLimits`, `coach`, `verifyReceipt`, `clock`
 * and `config`. `serverOptions` go to Fastify.
 */
export function createApp(dependencies, serverOptions = {}) {
  const app = createHttpServer(serverOptions);
  const services = createServices(dependencies);
  const authenticateRequest = createAuthenticationHook(services.sessionService);
  app.decorateRequest('caller', null);

  // Guards run at preParsing: before the body is read, and after an entry point's onRequest hooks.
  function registerRoutes({ guards, routes }) {
    app.register(async (scope) => {
      for (const guard of guards) scope.addHook('preParsing', guard);
      for (const plugin of routes) scope.register(plugin, { ...dependencies, ...services });
    });
  }

  registerRoutes({
    guards: [],
    routes: [healthRoutes, linkPageRoutes, staticPageRoutes],
  });
  registerRoutes({
    guards: [createPublicRateLimitHook(dependencies.rateLimits)],
    routes: [publicAuthRoutes, consentRoutes, deletionLinkRoutes],
  });
  registerRoutes({
    guards: [authenticateRequest],
    routes: [accountRoutes, signOutRoutes],
  });
  registerRoutes({
    guards: [authenticateRequest, requireConsent],
    routes: [onboardingRoutes, entitlementRoutes, contentRoutes, sparkRoutes, coachRoutes],
  });

  return app;
}
