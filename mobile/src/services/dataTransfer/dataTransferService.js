import { AppError, runStorageOperation } from '../appError.js';
import { BACKUP_SIGNATURE, createBackupFormat } from './backupFile.js';
import { readPrefix } from './documentText.js';
import { parseExport, readExport, writeExport } from './exportFile.js';
import { mergeRecords } from './recordRestore.js';
import { iterateStoredPages } from './storedPages.js';

/** Returns a rejection handler that resolves to null for `errorCode`. */
const ignoreErrorCode = (errorCode) => (error) => {
  if (error.code !== errorCode) throw error;
  return null;
};

/** Export, backup and restore of one user's records. Each `onProgress` receives a fraction. */
export function createDataTransferService(dependencies) {
  const { userId, account, records, drafts, settings, sparks, device } = dependencies;
  const { collections } = records;
  const { clock, documents } = device;

  const fetchBackupFormat = async () =>
    createBackupFormat(await account.fetchBackupKey(), device.getRandomBytes);

  /** An expired user has no session, so `isSignedIn: false` leaves out the server's part. */
  async function createExport({ isSignedIn, onProgress }) {
    const server = isSignedIn
      ? await account.fetchExport().catch(ignoreErrorCode('offline'))
      : null;
    await drafts.flushDrafts();
    const draftCount = await collections.drafts
      .countRecords()
      .catch(ignoreErrorCode('record_keys_missing'));
    const areRecordKeysMissing = draftCount === null;

    const document = await documents.createDocument(
      `stillspark-export-${clock.getLocalDate()}.json`,
      'application/json',
    );
    const { unreadableCount } = await writeExport(document, {
      exportedAt: clock.getNow().toISOString(),
      server,
      pages: areRecordKeysMissing ? [] : iterateStoredPages(collections, onProgress),
      deviceFields: {
        settings: await settings.loadSettings(),
        unsentSparkEvents: (await sparks.loadSparks()).pendingEvents,
        areRecordKeysMissing,
      },
    });
    onProgress(1);
    return { document, hasServerData: server !== null, areRecordKeysMissing, unreadableCount };
  }

  async function createBackup({ onProgress }) {
    const { writeBackup } = await fetchBackupFormat();
    await drafts.flushDrafts();
    const backupDate = clock.getLocalDate();
    const document = await documents.createDocument(
      `stillspark-backup-${backupDate}.stillspark`,
      'application/octet-stream',
    );
    const pages = iterateStoredPages(collections, onProgress);
    return { document, backupDate, ...(await writeBackup(document, { pages, backupDate })) };
  }

  /** The content decides the format, because apps that carry a file often rename it. */
  async function openSource(document) {
    const prefix = await readPrefix(document);
    if (prefix.startsWith(BACKUP_SIGNATURE)) {
      const { readBackup } = await fetchBackupFormat();
      return { readRecords: (onRecord) => readBackup(document, onRecord) };
    }
    // UTF-16 has a zero byte beside each ASCII character.
    if (/^\uFFFD*\0?\{\0/.test(prefix)) throw new AppError('restore_encoding');
    if (!prefix.startsWith('{')) throw new AppError('restore_unrecognised');
    const exportedRecords = await parseExport(document);
    return { readRecords: (onRecord) => readExport(exportedRecords, onRecord) };
  }

  /** Verifies all of `document` and writes nothing. Resolves to `{ source, summary }`. */
  async function previewRestore({ document, onProgress }) {
    const source = await openSource(document);
    const summary = await mergeRecords(source, { collections, userId, isDryRun: true, onProgress });
    return { source, summary };
  }

  const applyRestore = ({ source, onProgress }) =>
    mergeRecords(source, { collections, userId, isDryRun: false, onProgress });

  const reportStorageErrors = (operation) => (options) =>
    runStorageOperation(() => operation(options));

  return {
    createExport: reportStorageErrors(createExport),
    createBackup: reportStorageErrors(createBackup),
    previewRestore: reportStorageErrors(previewRestore),
    applyRestore: reportStorageErrors(applyRestore),
  };
}
