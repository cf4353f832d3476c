import {
  registerAccountRoutes,
  registerDeletionLinkRoutes,
  registerOnboardingRoutes,
} from './account/routes.js';
import { registerPublicAuthRoutes, registerSignOutRoutes } from './auth/routes.js';
import { registerCoachRoutes } from './coach/routes.js';
import { registerConsentRoutes } from './consent/routes.js';
import { registerContentRoutes } from './content/routes.js';
import { registerEntitlementRoutes } from './entitlement/routes.js';
import { createHttpServer } from './http/createHttpServer.js';
import { registerHealthRoutes } from './http/healthRoutes.js';
import {
  createAuthenticationHook,
  createPublicRateLimitHook,
  requireConsent,
} from './http/hooks.js';
import { registerLinkPageRoutes } from './pages/linkPageRoutes.js';
import { registerStaticPageRoutes } from './pages/staticPageRoutes.js';
import { createServices } from './services.js';
import { registerSparkRoutes } from './sparks/routes.js';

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
  function registerScope({ guards, routes }) {
    app.register(async (scope) => {
      for (const guard of guards) scope.addHook('preParsing', guard);
      for (const plugin of routes) scope.register(plugin, { ...dependencies, ...services });
    });
  }

  registerScope({
    guards: [],
    routes: [registerHealthRoutes, registerLinkPageRoutes, registerStaticPageRoutes],
  });
  registerScope({
    guards: [createPublicRateLimitHook(dependencies.rateLimits)],
    routes: [registerPublicAuthRoutes, registerConsentRoutes, registerDeletionLinkRoutes],
  });
  registerScope({
    guards: [authenticateRequest],
    routes: [registerAccountRoutes, registerSignOutRoutes],
  });
  registerScope({
    guards: [authenticateRequest, requireConsent],
    routes: [
      registerOnboardingRoutes,
      registerEntitlementRoutes,
      registerContentRoutes,
      registerSparkRoutes,
      registerCoachRoutes,
    ],
  });

  return app;
}
