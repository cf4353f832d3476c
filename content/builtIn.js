// The content that ships inside the app, so that it works before the first bundle download.
import countries from './countries.json' with { type: 'json' };
import rewards from './rewards.json' with { type: 'json' };

export { countries, rewards };
