import { addDays, buildStepKey } from '@stillspark/core';

import { interceptRequests } from './phoneFaults.js';

/** Queues the step events of a course's first `dayCount` days, of which the last is `endDate`. */
export async function awardCourseDays(
  user,
  { courseId = 'stress', dayCount, endDate = '2027-02-28' },
) {
  const { steps } = await user.content.loadCachedBundle();
  for (const step of steps.filter((item) => item.courseId === courseId).slice(0, dayCount)) {
    const localDate = addDays(endDate, step.dayIndex - dayCount);
    await user.sparks.awardEvent({ dedupeKey: buildStepKey(step), localDate });
  }
}

/** Returns the next version of the cached bundle. `changesById` alters courses, steps and articles. */
export async function buildNextBundle(user, changesById) {
  const bundle = await user.content.loadCachedBundle();
  const applyChanges = (items) => items.map((item) => ({ ...item, ...changesById[item.id] }));
  return {
    ...bundle,
    version: bundle.version + 1,
    courses: applyChanges(bundle.courses),
    steps: applyChanges(bundle.steps),
    articles: applyChanges(bundle.articles),
  };
}

/** Answers the phone's bundle requests with the body that `readBody` resolves to. */
export function interceptBundleRequests(phone, readBody) {
  interceptRequests(phone, 'GET /content/bundle', () => ({ status: 200, text: readBody }));
}
