import { runStorageOperation } from '../appError.js';
import { createTaskQueue, yieldToEventLoop } from '../taskQueue.js';

export const RECORD_BATCH_SIZE = 20;

const PATH_SEGMENT_PATTERN = /^[\w-]{1,200}$/;

const compareDescending = (first, second) => (first < second ? 1 : -1);

/** `prefix` is a month or a date. It is compared with the same number of characters of the bounds. */
function isInDateRange(prefix, { startDate, endDate }) {
  if (startDate && prefix < startDate.slice(0, prefix.length)) return false;
  return !endDate || prefix <= endDate.slice(0, prefix.length);
}

/**
 * One encrypted collection. Records are read in descending key order, which is newest first.
 * A query has optional `partition`, `startDate`, `endDate` (both inclusive), `limit` and `cursor`.
 * `keyFields` is any object with the fields that `getKey` reads, such as the record itself.
 */
export function createRecordCollection({ collectionName, getKey, openRecordFiles }) {
  // Operations run one at a time, so a read never meets a revision that a write is replacing.
  const enqueueTask = createTaskQueue();
  const runOperation = (operation) =>
    enqueueTask(() => runStorageOperation(async () => operation(await openRecordFiles())));

  function runOnRecord(keyFields, operation) {
    const { partition, name } = getKey(keyFields);
    if (!PATH_SEGMENT_PATTERN.test(partition) || !PATH_SEGMENT_PATTERN.test(name)) {
      throw new RangeError(`invalid key in ${collectionName}: ${partition}/${name}`);
    }
    return runOperation(async (recordFiles) =>
      operation(
        recordFiles,
        await recordFiles.findLocation(`${collectionName}/${partition}`, name),
      ),
    );
  }

  async function listPartitions(recordFiles, query) {
    if (query.partition) return [query.partition];
    const partitions = await recordFiles.listNames(collectionName);
    return partitions
      .filter((partition) => isInDateRange(partition, query))
      .sort(compareDescending);
  }

  /** Lists partitions until more than `limit` records match `query`. */
  async function listMatchingLocations(recordFiles, { cursor, limit, ...query }) {
    const matches = [];
    for (const partition of await listPartitions(recordFiles, query)) {
      const directory = `${collectionName}/${partition}`;
      if (cursor && directory > cursor.directory) continue;
      const locations = (await recordFiles.listLocations(directory))
        .filter(({ name }) => isInDateRange(name.slice(0, 10), query))
        .filter(({ name }) => directory !== cursor?.directory || name < cursor.name)
        .sort((first, second) => compareDescending(first.name, second.name));
      matches.push(...locations);
      if (matches.length > limit) break;
    }
    return matches;
  }

  /** Resolves to `{ records, unreadableCount, nextCursor }`; `nextCursor` is null on the last page. */
  const readPage = ({ limit = RECORD_BATCH_SIZE, ...query } = {}) =>
    runOperation(async (recordFiles) => {
      const locations = await listMatchingLocations(recordFiles, { ...query, limit });
      const results = await Promise.all(locations.slice(0, limit).map(recordFiles.readRecord));
      const records = results.filter((record) => record !== null);
      return {
        records,
        unreadableCount: results.length - records.length,
        nextCursor: locations.length > limit ? locations[limit - 1] : null,
      };
    });

  /** Yields every page of `query`, and lets input and rendering run between pages. */
  async function* iteratePages(query) {
    let page = await readPage(query);
    yield page;
    while (page.nextCursor !== null) {
      await yieldToEventLoop();
      page = await readPage({ ...query, cursor: page.nextCursor });
      yield page;
    }
  }

  /** Resolves to `{ records, unreadableCount }`. */
  async function readAll(query) {
    const result = { records: [], unreadableCount: 0 };
    for await (const page of iteratePages(query)) {
      result.records.push(...page.records);
      result.unreadableCount += page.unreadableCount;
    }
    return result;
  }

  /** Counts records up to `limit` without decrypting any. */
  const countRecords = ({ limit = Infinity, ...query } = {}) =>
    runOperation(async (recordFiles) => {
      const locations = await listMatchingLocations(recordFiles, { ...query, limit });
      return Math.min(locations.length, limit);
    });

  return {
    readPage,
    iteratePages,
    readAll,
    countRecords,
    /** Resolves to null when the record is absent or unreadable. */
    findRecord: (keyFields) =>
      runOnRecord(keyFields, (recordFiles, location) => recordFiles.readRecord(location)),
    saveRecord: (record) =>
      runOnRecord(record, (recordFiles, location) => recordFiles.writeRecord(location, record)),
    removeRecord: (keyFields) =>
      runOnRecord(keyFields, (recordFiles, location) => recordFiles.deleteRecord(location)),
    removeAllRecords: () =>
      runOperation((recordFiles) => recordFiles.deleteDirectory(collectionName)),
    removePartition: (partition) =>
      runOperation((recordFiles) => recordFiles.deleteDirectory(`${collectionName}/${partition}`)),
  };
}
