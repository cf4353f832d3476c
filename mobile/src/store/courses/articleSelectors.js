import { createSelector } from '@reduxjs/toolkit';
import { buildDedupeKey, FOCUS_AREAS } from '@stillspark/core';

import { selectArticles } from '../content/contentSlice.js';
import { selectContentDates } from '../sparks/sparksSlice.js';

/** An article's spark event is its read mark, so the mark follows the account. */
const selectUserArticles = createSelector(
  [selectArticles, selectContentDates],
  (articles, contentDates) =>
    articles.map((article) => ({
      ...article,
      isRead: buildDedupeKey('article', { articleId: article.id }) in contentDates,
    })),
);

export const selectUserArticle = (state, articleId) =>
  selectUserArticles(state).find((article) => article.id === articleId);

/** Returns `{ topic, articles }` for each topic that has articles. */
export const selectArticleGroups = createSelector([selectUserArticles], (articles) =>
  FOCUS_AREAS.map((topic) => ({
    topic,
    articles: articles.filter((article) => article.topic === topic),
  })).filter((group) => group.articles.length > 0),
);
