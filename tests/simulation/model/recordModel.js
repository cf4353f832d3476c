import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

// A key is `{ collectionName, id }` with the fields that locate the record's file.
// A version is `{ key, fields, parent, timestamp, isClockTrusted }`, or null for an absent record.

const formatKey = ({ collectionName, id }) => `${collectionName}/${id}`;

function matchesVersion(record, version) {
  if (record === null || version === null) return record === version;
  return isDeepStrictEqual({ ...record, ...version.fields }, { ...record });
}

/** Returns the one of `versions` that `record` matches. */
function identifyVersion(key, record, versions) {
  const index = versions.findIndex((version) => matchesVersion(record, version));
  if (index >= 0) return versions[index];
  const expectedText = versions.map((version) => JSON.stringify(version?.fields ?? null));
  assert.fail(
    `${formatKey(key)} is ${JSON.stringify(record)}, expected ${expectedText.join(' or ')}`,
  );
}

const descendsFrom = (version, ancestor) =>
  version !== null && (version === ancestor || descendsFrom(version.parent, ancestor));

/** Returns the versions that a restore may keep. An edit always wins over the text that it edited. */
function listMergeResults(stored, restored) {
  if (stored === null) return [restored];
  if (stored.key.collectionName === 'drafts' || descendsFrom(stored, restored)) return [stored];
  if (descendsFrom(restored, stored)) return [restored];
  if (!stored.isClockTrusted || !restored.isClockTrusted) return [stored, restored];
  return [restored.timestamp > stored.timestamp ? restored : stored];
}

/** The records that one phone must hold, derived from what its user did and was told. */
export function createRecordModel({ reader, clock }) {
  const versionsByKey = new Map();
  const getVersion = (key) => versionsByKey.get(formatKey(key)) ?? null;

  /** Asserts that the stored record is one of `versions`, which becomes the expected one. */
  async function expectOneOf(key, versions) {
    const version = identifyVersion(key, await reader.findRecord(key), versions);
    if (version === null) versionsByKey.delete(formatKey(key));
    else versionsByKey.set(formatKey(key), version);
    return version;
  }

  function createVersion({ key, fields, isEdit }) {
    if (fields === null) return null;
    const parent = isEdit ? getVersion(key) : null;
    const isClockTrusted = clock.getOffsetMs() === 0 && parent?.isClockTrusted !== false;
    return { key, fields, parent, timestamp: Date.now(), isClockTrusted };
  }

  /**
   * Checks a write of `change` (`{ key, fields, isEdit }`; null `fields` delete) against its outcome:
   * a success is stored, and a failure changes nothing. Resolves to the outcome with `isApplied`.
   */
  async function trackWrite(change, pendingOutcome) {
    const previous = getVersion(change.key);
    const next = createVersion(change);
    const outcome = await pendingOutcome;
    const versions = { succeeded: [next], failed: [previous], interrupted: [previous, next] };
    const version = await expectOneOf(change.key, versions[outcome.status]);
    return { ...outcome, isApplied: version === next };
  }

  /** A restore that did not succeed may have merged any part of `snapshot`. */
  async function trackRestore(snapshot, { status }) {
    for (const restored of snapshot) {
      const stored = getVersion(restored.key);
      if (stored === restored) continue;
      const results = listMergeResults(stored, restored);
      await expectOneOf(restored.key, status === 'succeeded' ? results : [stored, ...results]);
    }
  }

  const takeSnapshot = () => [...versionsByKey.values()];
  const listKeys = (collectionName) =>
    takeSnapshot()
      .map(({ key }) => key)
      .filter((key) => key.collectionName === collectionName);

  /** Asserts that `records` are exactly the expected ones: none missing, stale or surplus. */
  function assertRecords(collectionName, records) {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const { id } of [...listKeys(collectionName), ...records]) {
      const key = { collectionName, id };
      identifyVersion(key, recordsById.get(id) ?? null, [getVersion(key)]);
    }
  }

  return {
    trackWrite,
    trackRestore,
    trackErasure: () => versionsByKey.clear(),
    takeSnapshot,
    listKeys,
    assertRecords,
  };
}
