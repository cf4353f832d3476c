// The content that ships inside the app, so that it works before the first bundle download.
import countries from './countries.json' with { type: 'json' };
import journalPrompts from './journalPrompts.json' with { type: 'json' };
import rewards from './rewards.json' with { type: 'json' };
import safetyReplies from './safetyReplies.json' with { type: 'json' };
import tips from './tips.json' with { type: 'json' };

export { countries, journalPrompts, rewards, safetyReplies, tips };
