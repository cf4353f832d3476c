import { statSync } from 'node:fs';

import { checkCoachScript } from '../coach/index.js';
import { DEFAULT_CONTENT_DIRECTORY, formatProblem, loadLibrary } from '../index.js';
import { loadSafetyReplies } from '../src/safetyReplies.js';

/** Returns `{library, safetyReplies}`. On any problem it prints them all, sets the exit code and returns null. */
export async function loadCheckedContent(contentDirectory = DEFAULT_CONTENT_DIRECTORY) {
  if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    console.error(`There is no folder called "${contentDirectory}".`);
    process.exitCode = 1;
    return null;
  }

  const { library, problems: libraryProblems } = await loadLibrary(contentDirectory);
  const safetyReplies = await loadSafetyReplies();
  const problems = [...libraryProblems, ...safetyReplies.problems, ...checkCoachScript()];
  if (problems.length === 0) return { library, safetyReplies: safetyReplies.data };

  for (const problem of problems) console.error(formatProblem(problem));
  console.error(`\n${problems.length} ${problems.length === 1 ? 'problem' : 'problems'} to fix.`);
  process.exitCode = 1;
  return null;
}
