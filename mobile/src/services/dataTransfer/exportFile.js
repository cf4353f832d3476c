import { isPlainObject, isValidRecord } from '@stillspark/core';

import { AppError } from '../appError.js';
import { KEY_FUNCTIONS } from '../records/collections.js';
import { yieldToEventLoop } from '../taskQueue.js';
import { iterateTextChunks } from './documentText.js';

const FORMAT_VERSION = 1;
const MAX_RESTORED_BYTE_COUNT = 50 * 1000 * 1000;
const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d))$/;

/** Returns the members of the JSON object `fields`, without its braces. */
const formatMembers = (fields) => JSON.stringify(fields, null, 2).slice(1, -2);

/**
 * Writes `{ formatVersion, exportedAt, server, device }` page by page, with one record a line.
 * `device` holds an array for each collection, and then `deviceFields`.
 */
export async function writeExport(document, { exportedAt, server, pages, deviceFields }) {
  const opening = formatMembers({ formatVersion: FORMAT_VERSION, exportedAt, server });
  await document.appendText(`{${opening},\n  "device": {`);

  let separator = '';
  let unreadableCount = 0;
  for await (const page of pages) {
    let text = page.isFirstPage ? `\n    "${page.collectionName}": [` : '';
    if (page.isFirstPage) separator = '';
    for (const record of page.records) {
      text += `${separator}\n      ${JSON.stringify(record)}`;
      separator = ',';
    }
    await document.appendText(page.isLastPage ? `${text}\n    ],` : text);
    unreadableCount += page.unreadableCount;
  }

  const closing = formatMembers({ ...deviceFields, unreadableRecordCount: unreadableCount });
  await document.appendText(`${closing.replaceAll('\n', '\n  ')}\n  }\n}\n`);
  return { unreadableCount };
}

async function readText(document) {
  // Without `fatal`, the accented letters of a file saved in another encoding would become U+FFFD.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks = [];
  try {
    for await (const { text } of iterateTextChunks(document, decoder)) {
      chunks.push(text);
      await yieldToEventLoop();
    }
  } catch (error) {
    throw error instanceof TypeError ? new AppError('restore_encoding', { cause: error }) : error;
  }
  return chunks.join('');
}

/** Some JSON tools rewrite timestamps with another offset or precision. */
function normalizeTimestamp(fieldName, value) {
  const match = fieldName.endsWith('At') && TIMESTAMP_PATTERN.exec(value);
  return match ? new Date(`${match[1]}T${match[2]}`).toJSON() : value;
}

function parseJson(text) {
  try {
    return JSON.parse(text, normalizeTimestamp);
  } catch (error) {
    const hasClosingBrace = text.trimEnd().endsWith('}');
    throw new AppError(hasClosingBrace ? 'restore_altered' : 'restore_truncated', { cause: error });
  }
}

/** Resolves to the `device` part of the export in `document`. */
export async function parseExport(document) {
  if (document.byteCount > MAX_RESTORED_BYTE_COUNT) throw new AppError('restore_too_large');
  const { formatVersion, device } = parseJson(await readText(document));
  if (!Number.isInteger(formatVersion)) throw new AppError('restore_unrecognised');
  if (formatVersion > FORMAT_VERSION) throw new AppError('restore_newer_format');
  if (!isPlainObject(device)) throw new AppError('restore_unrecognised');
  return device;
}

/** Awaits `onRecord({ collectionName, record, fraction })` for each record of `device`. */
export async function readExport(device, onRecord) {
  const items = Object.keys(KEY_FUNCTIONS).flatMap((collectionName) => {
    const records = device[collectionName] ?? [];
    if (!Array.isArray(records)) throw new AppError('restore_altered');
    return records.map((record) => ({ collectionName, record }));
  });
  for (const [index, { collectionName, record }] of items.entries()) {
    // An export has no HMAC, so an invalid record is the only evidence of a change. A draft is
    // exempt because its shape follows the editor of the app version that wrote it.
    if (collectionName !== 'drafts' && !isValidRecord(collectionName, record)) {
      throw new AppError('restore_altered');
    }
    await onRecord({ collectionName, record, fraction: (index + 1) / items.length });
  }
  return { backupDate: null };
}
