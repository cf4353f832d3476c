import { loadArticles } from './articles.js';
import { loadCourses } from './courses.js';
import { readJsonDocument } from './documents.js';
import { findRepeatedKeys, findRepeatedSentences } from './duplicates.js';
import { checkAgainstManifest } from './manifest.js';
import { LIST_SCHEMAS } from './listSchemas.js';
import { DEFAULT_CONTENT_DIRECTORY } from './sourceFiles.js';

async function loadList(contentDirectory, collectionName) {
  const file = `${collectionName}.json`;
  const schema = LIST_SCHEMAS[collectionName];
  const { data, problems } = await readJsonDocument(contentDirectory, file, schema);
  const items = Array.isArray(data) ? data.filter(Boolean) : [];
  return { file, sources: items.map((item) => ({ file, item, path: [item.id] })), problems };
}

function listItems(sources) {
  return sources.map((source) => source.item);
}

/**
 * Reads and checks every source file in `contentDirectory`.
 * The items of `library` are complete and valid only when `problems` is empty.
 */
export async function loadLibrary(contentDirectory = DEFAULT_CONTENT_DIRECTORY) {
  const [courses, articles, ...lists] = await Promise.all([
    loadCourses(contentDirectory),
    loadArticles(contentDirectory),
    loadList(contentDirectory, 'tips'),
    loadList(contentDirectory, 'journalPrompts'),
    loadList(contentDirectory, 'rewards'),
    loadList(contentDirectory, 'countries'),
  ]);
  const [tips, journalPrompts, rewards, countries] = lists;
  const library = {
    courses: listItems(courses.sources),
    steps: listItems(courses.stepSources),
    tips: listItems(tips.sources),
    articles: listItems(articles.sources),
    journalPrompts: listItems(journalPrompts.sources),
    rewards: listItems(rewards.sources),
    countries: listItems(countries.sources),
  };

  const collections = [
    courses.sources,
    courses.stepSources,
    articles.sources,
    tips.sources,
    journalPrompts.sources,
    rewards.sources,
  ];
  // An unreadable list already has its problem; its ids are not also reported as removed.
  const unreadableFiles = lists.filter((list) => list.sources.length === 0).map(({ file }) => file);
  const breakingChanges = await checkAgainstManifest(library, contentDirectory);
  const problems = [
    ...[courses, articles, ...lists].flatMap((result) => result.problems),
    ...collections.flatMap((sources) => findRepeatedKeys(sources, 'id')),
    ...findRepeatedKeys(countries.sources, 'code'),
    ...findRepeatedSentences(collections.flat()),
    ...breakingChanges.filter(({ file }) => !unreadableFiles.includes(file)),
  ];
  return { library, problems };
}
