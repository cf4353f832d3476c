import { buildDedupeKey } from '@stillspark/core';

import { defineUserThunk } from '../defineUserThunk.js';
import { awardSparks } from '../sparks/sparkThunks.js';

/** Resolves to the sparks earned: 0 for an article that was marked before. */
export const markArticleRead = defineUserThunk(({ dispatch, services }, articleId) => {
  const dedupeKey = buildDedupeKey('article', { articleId });
  return dispatch(awardSparks({ dedupeKey, localDate: services.device.clock.getLocalDate() }));
});
