import { yieldToEventLoop } from '../taskQueue.js';

/**
 * Yields `{ collectionName, records, unreadableCount, isFirstPage, isLastPage }` for each page of
 * each collection, and at least one for each. `onProgress` receives the fraction read so far.
 */
export async function* iterateStoredPages(collections, onProgress) {
  let totalCount = 0;
  for (const collection of Object.values(collections)) {
    totalCount += await collection.countRecords();
    await yieldToEventLoop();
  }

  let readCount = 0;
  for (const [collectionName, collection] of Object.entries(collections)) {
    let isFirstPage = true;
    for await (const { records, unreadableCount, nextCursor } of collection.iteratePages()) {
      yield { collectionName, records, unreadableCount, isFirstPage, isLastPage: !nextCursor };
      isFirstPage = false;
      readCount += records.length + unreadableCount;
      onProgress(readCount / Math.max(totalCount, readCount, 1));
    }
    await yieldToEventLoop();
  }
}
