import { randomUUID } from 'node:crypto';
import { addDays } from '@stillspark/core';

import { generateEmail, TEST_PASSWORD } from './apiClient.js';

/**
 * Registers and onboards a 17-year-old through the API, signs `phone` in and caches the content.
 * Returns the account's credentials, and `user`: its services, for arranging data before a launch.
 */
export async function createTestAccount(phone, { focusAreas = ['stress'], country = 'DE' } = {}) {
  const services = phone.startProcess();
  const credentials = { email: generateEmail(), password: TEST_PASSWORD };
  const response = await services.auth.signUp({
    ...credentials,
    country,
    birthYear: 2010,
    timezone: phone.device.clock.getTimezone(),
    hasAcceptedPrivacyNotice: true,
  });
  await services.session.loadSession();
  await services.session.startSession(response);
  const user = services.session.getUserServices(response.user.id);
  await services.session.saveAccount(
    await user.account.completeOnboarding({ focusAreas, reminderTime: '21:00' }),
  );
  await user.content.downloadBundle(0);
  return { ...credentials, user };
}

/** Returns a valid journal entry. */
export function buildEntry({ date, ...fields }) {
  const timestamp = `${date}T12:00:00.000Z`;
  return {
    id: randomUUID(),
    date,
    prompts: [],
    freeText: `Entry of ${date}`,
    mood: 3,
    tags: [],
    stickerId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

/** Stores an entry for each item of `fieldList`, without awarding sparks. */
export async function storeEntries(user, fieldList) {
  const entries = fieldList.map((fields) => buildEntry({ userId: user.userId, ...fields }));
  for (const entry of entries) await user.records.collections.journalEntries.saveRecord(entry);
  return entries;
}

/** Queues the journal award of `dayCount` dates from `startDate`, `intervalDays` apart. */
export async function awardJournalDays(user, { startDate, dayCount, intervalDays = 1 }) {
  for (let index = 0; index < dayCount; index += 1) {
    const localDate = addDays(startDate, index * intervalDays);
    await user.sparks.awardEvent({ dedupeKey: `journal:${localDate}`, localDate });
  }
}
