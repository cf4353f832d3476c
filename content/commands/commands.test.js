import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import { runWithTestDirectory } from '../src/testLibrary.js';

function runCommand(fileName, workingDirectory, contentDirectory = '.') {
  const commandPath = path.join(import.meta.dirname, fileName);
  return spawnSync(process.execPath, [commandPath, contentDirectory], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

function runCheck(changedFiles, contentDirectory) {
  return runWithTestDirectory(changedFiles, (directory) =>
    runCommand('check.js', directory, contentDirectory),
  );
}

describe('content:check', () => {
  test('exits with 0 for a valid directory', async () => {
    assert.equal((await runCheck({})).status, 0);
  });

  test('exits with 1 for a problem', async () => {
    assert.equal((await runCheck({ 'tips.json': null })).status, 1);
  });

  test('prints each problem', async () => {
    const { stderr } = await runCheck({ 'tips.json': null });

    assert.match(stderr, /^tips.json: This file is missing.\n\n1 problem to fix/m);
  });

  test('names a directory that does not exist', async () => {
    const { stderr } = await runCheck({}, 'drafts');

    assert.match(stderr, /There is no folder called "drafts"/);
  });
});

describe('content:preview', () => {
  test('writes the page to output/', async () => {
    const html = await runWithTestDirectory({}, (directory) => {
      runCommand('preview.js', directory);
      return readFile(path.join(directory, 'output/content-preview.html'), 'utf8');
    });

    assert.match(html, /Ten calmer days/);
  });
});
