import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_CONTENT_DIRECTORY } from '@stillspark/content';

export function createContentEditor(directory) {
  async function getStepPath(courseId, dayIndex) {
    const courseDirectory = path.join(directory, 'courses', courseId);
    const fileNames = await readdir(courseDirectory);
    const fileName = fileNames.find((name) => Number.parseInt(name, 10) === dayIndex);
    return path.join(courseDirectory, fileName);
  }

  async function setStepTitle(courseId, dayIndex, title) {
    const stepPath = await getStepPath(courseId, dayIndex);
    const text = await readFile(stepPath, 'utf8');
    await writeFile(stepPath, text.replace(/^title: .*$/m, `title: ${title}`));
  }

  return { directory, getStepPath, setStepTitle, remove: () => rm(directory, { recursive: true }) };
}

/** Copies content/, without its manifest, to a temporary directory that a test can edit. */
export async function createContentCopy() {
  const directory = await mkdtemp(path.join(tmpdir(), 'stillspark-content-'));
  await cp(DEFAULT_CONTENT_DIRECTORY, directory, { recursive: true });
  await rm(path.join(directory, 'published.json'), { force: true });
  return createContentEditor(directory);
}
