import { readMarkdownDocument } from './documents.js';
import { ID_PATTERN } from './fieldSchemas.js';
import { createProblem } from './problems.js';
import { courseSchema, stepSchema } from './documentSchemas.js';
import { listEntries } from './sourceFiles.js';

const COURSE_FILE_NAME = 'course.md';
const STEP_FILE_NAME_PATTERN = /^(?<day>\d\d)-(?<slug>.+)\.md$/i;
const MIN_LENGTH_DAYS = 10;
const MAX_LENGTH_DAYS = 30;

function findNumberingProblems(stepSources) {
  return stepSources.flatMap(({ file, item }, index) => {
    const expectedDayIndex = index === 0 ? 1 : stepSources[index - 1].item.dayIndex + 1;
    if (item.dayIndex === expectedDayIndex) return [];
    const message = `Day ${expectedDayIndex} comes next. Number the days from 01, with no gaps or repeats.`;
    return createProblem(file, { field: 'day', value: item.dayIndex, message });
  });
}

function findLengthProblems(directory, lengthDays) {
  if (lengthDays >= MIN_LENGTH_DAYS && lengthDays <= MAX_LENGTH_DAYS) return [];
  const message = `A course must have ${MIN_LENGTH_DAYS} to ${MAX_LENGTH_DAYS} days.`;
  return [createProblem(directory, { field: 'number of days', value: lengthDays, message })];
}

async function loadSteps(contentDirectory, courseId) {
  const directory = `courses/${courseId}`;
  const entries = await listEntries(contentDirectory, directory);
  const sources = [];
  const problems = [];
  for (const { name } of entries.filter((entry) => entry.name !== COURSE_FILE_NAME)) {
    const file = `${directory}/${name}`;
    const { day, slug = '' } = STEP_FILE_NAME_PATTERN.exec(name)?.groups ?? {};
    if (!ID_PATTERN.test(slug)) {
      const message = 'Name a step with its two-digit day and lower-case words: 03-start-small.md.';
      problems.push(createProblem(file, { field: 'file name', value: name, message }));
      continue;
    }
    const document = await readMarkdownDocument(contentDirectory, file, stepSchema);
    const item = { ...document.data, id: `${courseId}-${slug}`, courseId, dayIndex: Number(day) };
    sources.push({ file, item });
    problems.push(...document.problems);
  }
  problems.push(
    ...findNumberingProblems(sources),
    ...findLengthProblems(directory, sources.length),
  );
  return { sources, problems };
}

async function loadCourse(contentDirectory, id) {
  const file = `courses/${id}/${COURSE_FILE_NAME}`;
  const document = await readMarkdownDocument(contentDirectory, file, courseSchema);
  const steps = await loadSteps(contentDirectory, id);
  const { body = '', position, ...fields } = document.data ?? {};
  const summary = body.replace(/\s+/g, ' ');
  const item = { ...fields, id, summary, lengthDays: steps.sources.length, version: 1 };
  return {
    position,
    source: { file, item },
    stepSources: steps.sources,
    problems: [...document.problems, ...steps.problems],
  };
}

/** Returns the courses by position, then id, and their steps in day order, each as `{file, item}`. */
export async function loadCourses(contentDirectory) {
  const courses = [];
  const problems = [];
  for (const entry of await listEntries(contentDirectory, 'courses')) {
    if (entry.isDirectory() && ID_PATTERN.test(entry.name)) {
      courses.push(await loadCourse(contentDirectory, entry.name));
    } else {
      const message = 'A course is a folder named in lower-case words joined by hyphens.';
      problems.push(
        createProblem(`courses/${entry.name}`, { field: 'name', value: entry.name, message }),
      );
    }
  }
  courses.sort((first, second) => first.position - second.position);
  return {
    sources: courses.map((course) => course.source),
    stepSources: courses.flatMap((course) => course.stepSources),
    problems: [...problems, ...courses.flatMap((course) => course.problems)],
  };
}
