import { createServices } from '@stillspark/mobile/src/services/index.js';

import { seedSampleJournal } from './sampleJournal.js';
import { testLogins } from './testLogins.js';

const HISTORY_EMAIL = testLogins.find((login) => login.id === 'history').email;

/** The app's services. The server stores no writing, so the history login gets its entries here. */
export function createDevServices(dependencies) {
  const services = createServices(dependencies);

  async function startSession(response) {
    await services.session.startSession(response);
    if (response.user.email !== HISTORY_EMAIL) return;
    await seedSampleJournal(services.session.getUserServices(response.user.id), services.createId);
  }

  return { ...services, session: { ...services.session, startSession } };
}
