import { Hex, HmacSHA256 } from 'crypto-es';

import { AppError } from '../appError.js';
import { encodeHex } from '../ids.js';
import { createRecordCipher } from '../records/recordCipher.js';
import { iterateLines } from './documentText.js';

export const BACKUP_SIGNATURE = 'stillspark-backup';

const FORMAT_VERSION = 1;
const FILE_ID_BYTE_COUNT = 16;

// A line's HMAC covers the header and the line's index. It therefore verifies only at its own
// position in its own file.
const buildContext = (header, lineIndex) => `${header}\n${lineIndex}`;

/**
 * Writes and reads the backups of the account that owns `backupKey`. A backup is a plaintext header,
 * one encrypted `{ collectionName, record }` a line, and an encrypted `{ backupDate }` as its end.
 */
export function createBackupFormat(backupKey, getRandomBytes) {
  const deriveKey = (purpose) => HmacSHA256(purpose, Hex.parse(backupKey)).toString(Hex);
  const keyId = deriveKey('identification');
  const cipher = createRecordCipher(
    { encryptionKey: deriveKey('encryption'), authenticationKey: deriveKey('authentication') },
    getRandomBytes,
  );

  /** Resolves to `{ unreadableCount }`: the records that `pages` could not include. */
  async function writeBackup(document, { pages, backupDate }) {
    const fileId = encodeHex(getRandomBytes(FILE_ID_BYTE_COUNT));
    const header = [BACKUP_SIGNATURE, FORMAT_VERSION, keyId, fileId].join('.');
    let lineIndex = 0;
    let unreadableCount = 0;

    function encryptLine(value) {
      lineIndex += 1;
      return `${cipher.encryptText(JSON.stringify(value), buildContext(header, lineIndex))}\n`;
    }

    await document.appendText(`${header}\n`);
    for await (const { collectionName, ...page } of pages) {
      const lines = page.records.map((record) => encryptLine({ collectionName, record }));
      await document.appendText(lines.join(''));
      unreadableCount += page.unreadableCount;
    }
    await document.appendText(encryptLine({ backupDate }));
    return { unreadableCount };
  }

  function assertReadableHeader({ line, isTerminated }) {
    const [, formatVersion, fileKeyId] = line.split('.');
    if (!isTerminated) throw new AppError('restore_truncated');
    if (Number(formatVersion) > FORMAT_VERSION) throw new AppError('restore_newer_format');
    if (fileKeyId?.length !== keyId.length) throw new AppError('restore_altered');
    if (fileKeyId !== keyId) throw new AppError('restore_other_account');
  }

  /** Awaits `onRecord({ collectionName, record, fraction })` for each line. Resolves to `{ backupDate }`. */
  async function readBackup(document, onRecord) {
    const lines = iterateLines(document);
    const { value: header } = await lines.next();
    assertReadableHeader(header);

    let lineIndex = 0;
    let trailer = null;
    for await (const { line, isTerminated, fraction } of lines) {
      if (trailer !== null) throw new AppError('restore_altered');
      lineIndex += 1;
      const text = cipher.decryptText(line, buildContext(header.line, lineIndex));
      if (text === null) throw new AppError(isTerminated ? 'restore_altered' : 'restore_truncated');
      const value = JSON.parse(text);
      if ('backupDate' in value) trailer = value;
      else await onRecord({ ...value, fraction });
    }
    if (trailer === null) throw new AppError('restore_truncated');
    return trailer;
  }

  return { writeBackup, readBackup };
}
