import { AppError } from '../appError.js';

/**
 * Reads and writes encrypted records below `rootDirectory`. A record is the file
 * `<directory>/<name>.<revision>`. The file system has no atomic overwrite, so a write creates the
 * next revision, verifies it, and only then deletes the earlier one.
 */
export function createRecordFiles({ files, cipher, rootDirectory }) {
  const buildPath = ({ directory, name }, revision) =>
    `${rootDirectory}/${directory}/${name}.${revision}`;
  const buildContext = ({ directory, name }) => `${directory}/${name}`;
  const listNames = (directory) => files.listNames(`${rootDirectory}/${directory}`);

  /** Returns `{ directory, name, revisions }` for each record, with the highest revision first. */
  async function listLocations(directory) {
    const revisionsByName = new Map();
    for (const fileName of await listNames(directory)) {
      const [name, revision] = fileName.split('.');
      revisionsByName.set(name, [...(revisionsByName.get(name) ?? []), Number(revision)]);
    }
    return Array.from(revisionsByName, ([name, revisions]) => ({
      directory,
      name,
      revisions: revisions.sort((first, second) => second - first),
    }));
  }

  async function findLocation(directory, name) {
    const locations = await listLocations(directory);
    return (
      locations.find((location) => location.name === name) ?? { directory, name, revisions: [] }
    );
  }

  // A record that passes for unreadable can be replaced by a restore, so one failure is not enough.
  const readWithRetry = (path) => files.readText(path).catch(() => files.readText(path));

  async function readRevision(location, revision) {
    // iOS throws when a damaged file is not valid text.
    const ciphertext = await readWithRetry(buildPath(location, revision)).catch(() => '');
    return cipher.decryptText(ciphertext, buildContext(location));
  }

  /** Returns the highest revision that verifies, or null when there is none. */
  async function readRecord(location) {
    for (const revision of location.revisions) {
      const text = await readRevision(location, revision);
      if (text !== null) return JSON.parse(text);
    }
    return null;
  }

  async function writeVerifiedFile(path, ciphertext) {
    try {
      await files.writeText(path, ciphertext);
      if ((await files.readText(path)) !== ciphertext) throw new AppError('storage_failed');
    } catch (error) {
      await files.deleteFile(path);
      throw error;
    }
  }

  async function deleteReadableRevisions(location) {
    for (const revision of location.revisions) {
      const isReadable = (await readRevision(location, revision)) !== null;
      if (isReadable) await files.deleteFile(buildPath(location, revision));
    }
  }

  async function writeRecord(location, record) {
    const ciphertext = cipher.encryptText(JSON.stringify(record), buildContext(location));
    await writeVerifiedFile(buildPath(location, (location.revisions[0] ?? 0) + 1), ciphertext);
    // The record is saved at this point. The next write deletes any revision that remains.
    await deleteReadableRevisions(location).catch(() => {});
  }

  /** Deletes the lowest revision first, so that an interruption never brings back older text. */
  async function deleteRecord(location) {
    for (const revision of [...location.revisions].reverse()) {
      await files.deleteFile(buildPath(location, revision));
    }
  }

  return {
    listNames,
    listLocations,
    findLocation,
    readRecord,
    writeRecord,
    deleteRecord,
    deleteDirectory: (directory) => files.deleteDirectory(`${rootDirectory}/${directory}`),
  };
}
