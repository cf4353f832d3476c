// The app and the server's pages render these same documents, so this module has no Node imports.
import coachSafetyNotice from './coachSafetyNotice.json' with { type: 'json' };
import privacyNotice from './privacyNotice.json' with { type: 'json' };
import terms from './terms.json' with { type: 'json' };

export { coachSafetyNotice, privacyNotice, terms };
