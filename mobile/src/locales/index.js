import { createInstance } from 'i18next';

import account from './en/account.json' with { type: 'json' };
import appLock from './en/appLock.json' with { type: 'json' };
import auth from './en/auth.json' with { type: 'json' };
import coach from './en/coach.json' with { type: 'json' };
import common from './en/common.json' with { type: 'json' };
import courses from './en/courses.json' with { type: 'json' };
import data from './en/data.json' with { type: 'json' };
import help from './en/help.json' with { type: 'json' };
import home from './en/home.json' with { type: 'json' };
import journal from './en/journal.json' with { type: 'json' };
import learn from './en/learn.json' with { type: 'json' };
import paywall from './en/paywall.json' with { type: 'json' };
import progress from './en/progress.json' with { type: 'json' };
import records from './en/records.json' with { type: 'json' };
import routines from './en/routines.json' with { type: 'json' };
import settings from './en/settings.json' with { type: 'json' };

const areas = {
  account,
  appLock,
  auth,
  coach,
  common,
  courses,
  data,
  help,
  home,
  journal,
  learn,
  paywall,
  progress,
  records,
  routines,
  settings,
};

// Each area words its own error codes. A code is looked up as `errors.<code>`, whatever its area.
const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...areas, errors } } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
