import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createProblem, SourceError } from './problems.js';

export const DEFAULT_CONTENT_DIRECTORY = path.dirname(import.meta.dirname);

// Hidden, lock and backup files that operating systems and text editors leave behind.
const IGNORED_NAME_PATTERN = /^[.~]|~$|\.(bak|tmp)$|^(thumbs\.db|desktop\.ini|__macosx)$/i;

// TextDecoder also removes a byte order mark.
const decoder = new TextDecoder('utf-8', { fatal: true });

const MESSAGES_BY_ERROR_CODE = {
  ENOENT: 'This file is missing.',
  EISDIR: 'This is a folder, but it must be a file.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'This file is not saved as UTF-8 text. Use "Save as" and choose the UTF-8 encoding.',
};

/** Returns the entries of `directory` sorted by name, or none when it does not exist. */
export async function listEntries(contentDirectory, directory) {
  const directoryPath = path.join(contentDirectory, directory);
  if (!existsSync(directoryPath)) return [];
  const entries = await readdir(directoryPath, { withFileTypes: true });
  return entries
    .filter((entry) => !IGNORED_NAME_PATTERN.test(entry.name))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

async function readText(filePath) {
  try {
    return decoder
      .decode(await readFile(filePath))
      .normalize('NFC')
      .replace(/\r\n?/g, '\n');
  } catch (error) {
    const message = MESSAGES_BY_ERROR_CODE[error.code];
    throw message ? new SourceError(message) : error;
  }
}

/**
 * Reads `file` and passes its text to `parseText`, which returns `{data, issues}`.
 * Returns `{data, problems}`, where `data` is null when the file could not be parsed.
 */
export async function readSource(contentDirectory, file, parseText) {
  try {
    const text = await readText(path.join(contentDirectory, file));
    if (text.trim() === '') throw new SourceError('This file is empty.');
    const { data, issues } = parseText(text);
    return { data, problems: issues.map((issue) => createProblem(file, issue)) };
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    return { data: null, problems: [createProblem(file, error)] };
  }
}
