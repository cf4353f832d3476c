import { createAccountService } from './account/accountService.js';
import { createDataRightsService } from './account/dataRightsService.js';
import { createEmailTokenService } from './auth/emailTokenService.js';
import { createSessionService } from './auth/sessionService.js';
import { createSignInService } from './auth/signInService.js';
import { createSignUpService } from './auth/signUpService.js';
import { createCoachService } from './coach/coachService.js';
import { createConsentService } from './consent/consentService.js';
import { createContentService } from './content/contentService.js';
import { createEntitlementService } from './entitlement/entitlementService.js';
import { createMailQueue } from './mail/mailQueue.js';
import { createSparkService } from './sparks/sparkService.js';

export function createServices(dependencies) {
  const baseServices = {
    contentService: createContentService(dependencies),
    emailTokenService: createEmailTokenService(dependencies),
    mailQueue: createMailQueue(dependencies),
    sessionService: createSessionService(dependencies),
  };
  const context = { ...dependencies, ...baseServices };

  return {
    ...baseServices,
    accountService: createAccountService(context),
    coachService: createCoachService(context),
    consentService: createConsentService(context),
    dataRightsService: createDataRightsService(context),
    entitlementService: createEntitlementService(context),
    signInService: createSignInService(context),
    signUpService: createSignUpService(context),
    sparkService: createSparkService(context),
  };
}
