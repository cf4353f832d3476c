import contextExceptions from '../../data/safety/exceptions/contexts.json' with { type: 'json' };
import idiomExceptions from '../../data/safety/exceptions/idioms.json' with { type: 'json' };
import abuseRules from '../../data/safety/rules/abuse.json' with { type: 'json' };
import emergencyRules from '../../data/safety/rules/medicalEmergency.json' with { type: 'json' };
import selfHarmRules from '../../data/safety/rules/selfHarm.json' with { type: 'json' };
import sexualAbuseRules from '../../data/safety/rules/sexualAbuse.json' with { type: 'json' };
import suicidalThoughtRules from '../../data/safety/rules/suicidalThoughts.json' with { type: 'json' };
import suicidePlanRules from '../../data/safety/rules/suicidePlans.json' with { type: 'json' };
import abuseTerms from '../../data/safety/terms/abuse.json' with { type: 'json' };
import everydayTerms from '../../data/safety/terms/everyday.json' with { type: 'json' };
import peopleTerms from '../../data/safety/terms/people.json' with { type: 'json' };
import selfHarmTerms from '../../data/safety/terms/selfHarm.json' with { type: 'json' };
import signalTerms from '../../data/safety/terms/signals.json' with { type: 'json' };
import suicideTerms from '../../data/safety/terms/suicide.json' with { type: 'json' };

export { default as ordinaryUses } from '../../data/safety/exceptions/ordinaryUses.json' with { type: 'json' };
export { default as detailHints } from '../../data/safety/hints/details.json' with { type: 'json' };
export { default as riskHints } from '../../data/safety/hints/risk.json' with { type: 'json' };

export { signalTerms };

export const termClasses = {
  ...peopleTerms,
  ...everydayTerms,
  ...suicideTerms,
  ...selfHarmTerms,
  ...abuseTerms,
  ...signalTerms,
};

export const rules = [
  ...emergencyRules,
  ...suicidalThoughtRules,
  ...suicidePlanRules,
  ...selfHarmRules,
  ...abuseRules,
  ...sexualAbuseRules,
];

export const exceptions = [...idiomExceptions, ...contextExceptions];
