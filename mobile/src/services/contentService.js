import { isValidBundle } from '@stillspark/core';

import { AppError } from './appError.js';
import { createTaskQueue } from './taskQueue.js';

const STEPS_PREFIX = 'content.steps.';

const buildStepsName = (bundle, course) =>
  `${STEPS_PREFIX}${bundle.version}.${bundle.includesPremium}.${course.id}`;

/**
 * Downloads and caches the content bundle. Each course's steps are a value of their own, because
 * Android limits a value to about 2 MB.
 */
export function createContentService({ client, storage }) {
  const enqueueTask = createTaskQueue();

  /** Resolves to null before the first download, or when the cache is damaged. */
  const loadCachedBundle = () =>
    enqueueTask(async () => {
      const index = await storage.readValue('content.index');
      if (index === null) return null;
      const stepLists = await Promise.all(
        index.courses.map((course) => storage.readValue(buildStepsName(index, course))),
      );
      return stepLists.includes(null) ? null : { ...index, steps: stepLists.flat() };
    }).catch(() => null);

  /** The index is written last, so an interruption leaves the previous bundle in use. */
  async function cacheBundle({ steps, ...index }) {
    for (const course of index.courses) {
      const courseSteps = steps.filter((step) => step.courseId === course.id);
      await storage.writeValue(buildStepsName(index, course), courseSteps);
    }
    await storage.writeValue('content.index', index);

    const currentNames = index.courses.map((course) => buildStepsName(index, course));
    const staleNames = (await storage.listNames()).filter(
      (name) => name.startsWith(STEPS_PREFIX) && !currentNames.includes(name),
    );
    await Promise.all(staleNames.map(storage.removeValue));
  }

  /** Resolves to the new bundle, or to null when `sinceVersion` is current. */
  async function downloadBundle(sinceVersion) {
    const bundle = await client.sendRequest('GET', `/content/bundle?since=${sinceVersion}`);
    if (bundle === null) return null;
    if (!isValidBundle(bundle)) throw new AppError('offline');
    await enqueueTask(() => cacheBundle(bundle));
    return bundle;
  }

  return { loadCachedBundle, downloadBundle };
}
