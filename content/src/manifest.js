// The manifest lists the published ids, so that the check needs no database.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { readJsonDocument } from './documents.js';
import { createProblem } from './problems.js';
import { DEFAULT_CONTENT_DIRECTORY } from './sourceFiles.js';

const MANIFEST_FILE_NAME = 'published.json';
const FLAT_COLLECTION_NAMES = ['articles', 'tips', 'journalPrompts', 'rewards'];
const REMOVAL_MESSAGE = "This has been published, so it can't be removed or renamed. Put it back.";

const idList = z.array(z.string());
const manifestSchema = z.strictObject({
  courses: z.array(z.strictObject({ id: z.string(), stepIds: idList })),
  ...Object.fromEntries(FLAT_COLLECTION_NAMES.map((name) => [name, idList])),
});

function createManifest(library) {
  const courses = new Map(library.courses.map(({ id }) => [id, { id, stepIds: [] }]));
  for (const step of library.steps) courses.get(step.courseId).stepIds.push(step.id);
  const idLists = FLAT_COLLECTION_NAMES.map((name) => [name, library[name].map(({ id }) => id)]);
  return { courses: [...courses.values()], ...Object.fromEntries(idLists) };
}

function findCourseChanges(publishedCourse, stepIds) {
  const directory = `courses/${publishedCourse.id}`;
  if (!stepIds) {
    const message = `${REMOVAL_MESSAGE} To withdraw a course, add "retired: true" to its course.md.`;
    return [createProblem(directory, { field: 'id', value: publishedCourse.id, message })];
  }
  return publishedCourse.stepIds.flatMap((stepId, index) => {
    if (stepIds[index] === stepId) return [];
    const message = stepIds.includes(stepId)
      ? `Published steps keep their order, but this one is now day ${stepIds.indexOf(stepId) + 1}. Move it back.`
      : REMOVAL_MESSAGE;
    return createProblem(directory, { field: `day ${index + 1}`, value: stepId, message });
  });
}

function findRemovedIds(collectionName, publishedIds, ids) {
  const currentIds = new Set(ids);
  return publishedIds
    .filter((id) => !currentIds.has(id))
    .map((id) => {
      const file = collectionName === 'articles' ? `articles/${id}.md` : `${collectionName}.json`;
      return createProblem(file, { field: 'id', value: id, message: REMOVAL_MESSAGE });
    });
}

function compareManifests(published, current) {
  const stepIdsByCourseId = new Map(current.courses.map(({ id, stepIds }) => [id, stepIds]));
  return [
    ...published.courses.flatMap((course) =>
      findCourseChanges(course, stepIdsByCourseId.get(course.id)),
    ),
    ...FLAT_COLLECTION_NAMES.flatMap((name) =>
      findRemovedIds(name, published[name], current[name]),
    ),
  ];
}

/** Returns a problem for each id of `publishedLibrary` that `library` removes or reorders. */
export function findBreakingChanges(publishedLibrary, library) {
  return compareManifests(createManifest(publishedLibrary), createManifest(library));
}

/** Compares `library` with the manifest. A directory without one has never been published. */
export async function checkAgainstManifest(library, contentDirectory) {
  if (!existsSync(path.join(contentDirectory, MANIFEST_FILE_NAME))) return [];
  const manifest = await readJsonDocument(contentDirectory, MANIFEST_FILE_NAME, manifestSchema);
  if (manifest.problems.length > 0) return manifest.problems;
  return compareManifests(manifest.data, createManifest(library));
}

/** Records the ids and step order of `library`, which has just been published. */
export async function writeManifest(library, contentDirectory = DEFAULT_CONTENT_DIRECTORY) {
  const text = `${JSON.stringify(createManifest(library), null, 2)}\n`;
  await writeFile(path.join(contentDirectory, MANIFEST_FILE_NAME), text);
}
