import { addDays, buildDedupeKey, DAY_MS, toLocalDate } from '@stillspark/core';
import { createServices } from '@stillspark/server';

import { testLogins } from '../testLogins.js';

const HISTORY_DAYS = 30;
const SKIPPED_DAYS_AGO = [6, 19];
const COMPLETED_STEP_COUNT = 4;
const READ_ARTICLE_COUNT = 3;

const PROFILES = {
  new: { age: 17, accountAgeDays: 0 },
  history: { age: 17, accountAgeDays: HISTORY_DAYS, hasHistory: true },
  expired: { age: 17, accountAgeDays: 10 },
  pending: { age: 14, accountAgeDays: 0, guardianEmail: 'guardian@stillspark.test' },
};

/** Returns a month of journal entries, course steps and articles that ends yesterday. */
function buildHistory({ courses, steps, articles }, currentDate) {
  const buildEvent = (source, fields, daysAgo) => {
    const localDate = addDays(currentDate, -daysAgo);
    return { dedupeKey: buildDedupeKey(source, { ...fields, date: localDate }), localDate };
  };
  const courseId = courses[0].id;

  const journalEvents = Array.from({ length: HISTORY_DAYS }, (_, index) => HISTORY_DAYS - index)
    .filter((daysAgo) => !SKIPPED_DAYS_AGO.includes(daysAgo))
    .map((daysAgo) => buildEvent('journal', {}, daysAgo));
  const stepEvents = steps
    .filter((step) => step.courseId === courseId)
    .slice(0, COMPLETED_STEP_COUNT)
    .map(({ id }, index) =>
      buildEvent('step', { courseId, stepId: id }, COMPLETED_STEP_COUNT - index),
    );
  const articleEvents = articles
    .slice(0, READ_ARTICLE_COUNT)
    .map(({ id }, index) => buildEvent('article', { articleId: id }, 7 * (index + 1)));
  return [...journalEvents, ...stepEvents, ...articleEvents];
}

async function addHistory(dependencies, user) {
  const { entitlementService, sparkService } = createServices(dependencies);
  const { contentBundles } = dependencies.repositories;
  const now = dependencies.clock.getNow();

  const { library } = await contentBundles.findByVersion(await contentBundles.findLatestVersion());
  await sparkService.recordEvents(user, buildHistory(library, toLocalDate(now)));

  const periodEndsAt = new Date(now.getTime() + 335 * DAY_MS);
  const subscription = { plan: 'annual', periodEndsAt, willRenew: true, introUsed: false };
  await entitlementService.syncReceipt(user.id, JSON.stringify(subscription));
}

async function seedTestLogin(dependencies, { id, email, password }) {
  const { age, accountAgeDays, guardianEmail, hasHistory } = PROFILES[id];
  const signUpTime = new Date(dependencies.clock.getNow().getTime() - accountAgeDays * DAY_MS);
  const pastServices = createServices({ ...dependencies, clock: { getNow: () => signUpTime } });

  const { user } = await pastServices.signUpService.createAccount({
    email,
    password,
    guardianEmail,
    birthYear: signUpTime.getFullYear() - age,
    hasHadBirthday: true,
    country: 'IE',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  if (user.consentState === 'pending') return;

  const preferences = { focusAreas: ['stress', 'overthinking'], reminderTime: '21:00' };
  await pastServices.accountService.completeOnboarding(user.id, preferences);
  if (hasHistory) await addHistory(dependencies, user);
}

/** Creates the test logins that do not exist yet, through the real services. */
export async function seedTestLogins(dependencies) {
  for (const login of testLogins) {
    const existingUser = await dependencies.repositories.users.findByEmail(login.email);
    if (!existingUser) await seedTestLogin(dependencies, login);
  }
}
