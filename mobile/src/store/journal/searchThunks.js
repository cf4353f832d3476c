import { foldText, getEntryTexts } from '@stillspark/core';

import { defineUserThunk } from '../defineUserThunk.js';

/** Returns a predicate for entries that have every word of `query`, and the `tag` and `mood` if set. */
function createEntryFilter({ query, tag, mood }) {
  const words = foldText(query)
    .split(' ')
    .map((word) => word.replace(/^#/, ''));
  return (entry) => {
    if (mood !== null && entry.mood !== mood) return false;
    if (tag !== null && !entry.tags.includes(tag)) return false;
    const searchableText = foldText([...getEntryTexts(entry), ...entry.tags].join(' '));
    return words.every((word) => searchableText.includes(word));
  };
}

/** Reads the journal in batches, newest first, and reports the matches so far to `onMatches`. */
export const searchEntries = defineUserThunk(async ({ user }, { criteria, signal, onMatches }) => {
  const isMatch = createEntryFilter(criteria);
  let matches = [];
  for await (const page of user.records.collections.journalEntries.iteratePages()) {
    if (signal.aborted) break;
    const pageMatches = page.records.filter(isMatch);
    if (pageMatches.length === 0) continue;
    matches = matches.concat(pageMatches);
    onMatches(matches);
  }
  return matches;
});

/** Reads the journal in batches, and reports the tags so far to `onTags`, most recent first. */
export const collectTags = defineUserThunk(async ({ user }, { signal, onTags }) => {
  let tags = [];
  for await (const page of user.records.collections.journalEntries.iteratePages()) {
    if (signal.aborted) break;
    const knownTags = new Set([...tags, ...page.records.flatMap((entry) => entry.tags)]);
    if (knownTags.size === tags.length) continue;
    tags = [...knownTags];
    onTags(tags);
  }
});
