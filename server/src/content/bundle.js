import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { addBodyNodes } from '@stillspark/content';
import { buildDedupeKey } from '@stillspark/core';

const compressWithGzip = promisify(gzip);

function removePremiumText({ courses, steps }) {
  const premiumCourseIds = new Set(courses.filter(({ premium }) => premium).map(({ id }) => id));
  return steps.map((step) => {
    const { id, courseId, dayIndex, title } = step;
    return premiumCourseIds.has(courseId) ? { id, courseId, dayIndex, title } : step;
  });
}

async function encodeBundle(bundle) {
  const json = Buffer.from(JSON.stringify(bundle));
  return { json, gzip: await compressWithGzip(json) };
}

function collectDedupeKeys({ steps, articles }) {
  return new Set([
    ...steps.map(({ id, courseId }) => buildDedupeKey('step', { courseId, stepId: id })),
    ...articles.map(({ id }) => buildDedupeKey('article', { articleId: id })),
  ]);
}

/** Derives, once for each version, both response bodies and the keys that can earn sparks. */
export async function prepareBundle({ version, library }) {
  const bundle = { version, ...addBodyNodes(library) };
  return {
    premiumBody: await encodeBundle({ ...bundle, includesPremium: true }),
    freeBody: await encodeBundle({
      ...bundle,
      includesPremium: false,
      steps: removePremiumText(bundle),
    }),
    dedupeKeys: collectDedupeKeys(library),
  };
}
