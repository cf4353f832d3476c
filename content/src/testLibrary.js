// Builds a small valid content directory for the unit tests.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadLibrary } from './library.js';
import { formatProblem } from './problems.js';

export const ARTICLE_FILE = 'articles/anger.md';
export const STEP_FILE = 'courses/calm/01-step1.md';

export const TEST_TIP = {
  id: 'exam-nerves',
  situation: 'Exam nerves',
  area: 'school',
  topic: 'stress',
  icon: 'wind',
  validation: 'Nerves are normal.',
  steps: ['Sit.', 'Breathe.', 'Start.'],
  hasBreathing: true,
  feelings: ['stressed'],
};

export const TEST_COUNTRY = {
  code: 'ZZ',
  name: 'Another country',
  consentAge: 16,
  emergencyNumber: null,
  helplines: [{ name: 'Directory', phoneNumber: null, audience: 'all', topics: ['crisis'] }],
};

/** Returns one-word sentences, which never count as repeated. */
export function buildBody(wordCount) {
  return 'Word. '.repeat(wordCount).trim();
}

/** Each value of `fields` is YAML source text; a field set to undefined is left out. */
function buildDocument({ body, ...fields }) {
  const lines = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return ['---', ...lines, '---', body, ''].join('\n');
}

export function buildArticle(overrides) {
  return buildDocument({
    title: 'Anger',
    topic: 'emotions',
    icon: 'flame',
    body: buildBody(250),
    ...overrides,
  });
}

export function buildStep(overrides) {
  return buildDocument({
    title: 'Start small',
    exercise: 'Pick one task.',
    whyItHelps: 'Small is easier.',
    reflectionPrompt: 'What did you pick?',
    reflectionExamples: '[I picked, I skipped]',
    body: buildBody(120),
    ...overrides,
  });
}

export function buildCourseFiles(courseId, overrides) {
  const course = buildDocument({
    title: 'Calm',
    topic: 'stress',
    focusAreas: '[stress]',
    icon: 'wind',
    premium: false,
    position: 1,
    outcomes: '[Notice, Pause, Plan]',
    body: 'Ten calmer days.',
    ...overrides,
  });
  const files = { [`courses/${courseId}/course.md`]: course };
  for (let day = 1; day <= 10; day += 1) {
    files[`courses/${courseId}/${String(day).padStart(2, '0')}-step${day}.md`] = buildStep();
  }
  return files;
}

const DEFAULT_FILES = {
  ...buildCourseFiles('calm'),
  [ARTICLE_FILE]: buildArticle(),
  'tips.json': JSON.stringify([TEST_TIP]),
  'journalPrompts.json': JSON.stringify([{ id: 'best', kind: 'day', text: 'What was best?' }]),
  'rewards.json': JSON.stringify([{ id: 'star', title: 'Star', levelRequired: 1, kind: 'badge' }]),
  'countries.json': JSON.stringify([TEST_COUNTRY]),
};

/** Passes `callback` a temporary directory with `changedFiles` applied; null removes a file. */
export async function runWithTestDirectory(changedFiles, callback) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stillspark-content-'));
  try {
    for (const [file, contents] of Object.entries({ ...DEFAULT_FILES, ...changedFiles })) {
      if (contents === null) continue;
      await mkdir(path.dirname(path.join(directory, file)), { recursive: true });
      await writeFile(path.join(directory, file), contents);
    }
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the library, and throws if it has a problem. */
export async function loadValidLibrary(changedFiles) {
  const { library, problems } = await runWithTestDirectory(changedFiles, loadLibrary);
  if (problems.length > 0) throw new Error(problems.map(formatProblem).join('\n'));
  return library;
}

export async function listProblems(changedFiles) {
  const { problems } = await runWithTestDirectory(changedFiles, loadLibrary);
  return problems.map(formatProblem);
}

/** Returns the formatted problem, and throws unless there is exactly one. */
export async function getOnlyProblem(changedFiles) {
  const problems = await listProblems(changedFiles);
  if (problems.length !== 1)
    throw new Error(`Expected 1 problem, received ${JSON.stringify(problems)}`);
  return problems[0];
}
