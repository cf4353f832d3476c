import { createPatternIndex } from './analysis/patterns.js';
import { compileLanguage } from './analysis/words.js';
import { createKey } from './createKey.js';

// When a message mentions several restricted topics, the one with the most direct risk wins.
const RESTRICTED_TOPIC_IDS = ['medication', 'dieting', 'diagnosis', 'are_you_real'];

const listEntries = (record) => Object.entries(record).map(([id, entry]) => ({ ...entry, id }));
const mapById = (entries) => new Map(entries.map((entry) => [entry.id, entry]));

/** Lists topics or situations, with the questions of their `details` under the stage `detail`. */
function compileSubjects(record) {
  return listEntries(record).map((subject) => ({
    ...subject,
    questions: { ...subject.questions, detail: subject.details.map(({ question }) => question) },
  }));
}

function listSituations(topic) {
  return compileSubjects(topic.situations).map((situation) => ({
    ...situation,
    topicId: topic.id,
    needsAdult: situation.needsAdult || topic.needsAdult,
  }));
}

function listKeywords(topic) {
  return Object.entries(topic.keywords ?? {}).flatMap(([strength, patterns]) =>
    patterns.map((pattern) => ({ topicId: topic.id, strength, patterns: [pattern] })),
  );
}

function listRestrictedCases(restrictedTopic) {
  return listEntries(restrictedTopic.cases).map((restrictedCase) => ({
    ...restrictedCase,
    exceptions: [...restrictedCase.exceptions, ...restrictedTopic.exceptions],
    restrictedTopicId: restrictedTopic.id,
  }));
}

/** Converts the loaded script files into maps by id and pattern indexes. */
export function compileScript(files) {
  const language = compileLanguage(files.language);
  const createIndex = (entries) => createPatternIndex(entries, language);

  const topics = compileSubjects(files.topics).map((topic) => ({
    ...topic,
    cueIndex: createIndex(listEntries(topic.cues)),
  }));
  const situations = topics.flatMap(listSituations);
  const stages = Object.values(files.stages)
    .flatMap((file) => listEntries(file.stages))
    .map((stage) => ({ ...stage, answerIndex: createIndex(listEntries(stage.answers)) }));
  const restrictedTopics = RESTRICTED_TOPIC_IDS.map((id) => ({
    ...files.restricted[id],
    id,
    generalCase: { ...files.restricted[id].generalCase, restrictedTopicId: id },
    insistenceIndex: createIndex([files.restricted[id].insistence]),
  }));
  const actions = listEntries(files.actions.actions);
  const feelings = listEntries(files.feelings.feelings);
  const intents = listEntries(files.intents.intents);
  const people = listEntries(files.slots.people);
  const times = listEntries(files.slots.times);
  const values = listEntries(files.slots.values);

  const collections = {
    actions: mapById(actions),
    feelings: mapById(feelings),
    intents: mapById(intents),
    people: mapById(people),
    restrictedTopics: mapById(restrictedTopics),
    situations: mapById(situations),
    stages: mapById(stages),
    times: mapById(times),
    topics: mapById(topics),
    values: mapById(values),
  };
  const ids = Object.values(collections).flatMap((collection) => [...collection.keys()]);

  return {
    language,
    transitions: files.transitions,
    ...collections,
    idsByKey: new Map(ids.map((id) => [createKey(id), id])),
    indexes: {
      actions: createIndex(actions),
      cues: createIndex(listEntries(files.cues.cues)),
      feelings: createIndex(feelings),
      hints: createIndex(listEntries(files.hints.hints)),
      intents: createIndex(intents),
      keywords: createIndex(topics.flatMap(listKeywords)),
      people: createIndex(people),
      restrictedCases: createIndex(restrictedTopics.flatMap(listRestrictedCases)),
      signals: createIndex(listEntries(files.intents.signals)),
      situations: createIndex(situations),
      times: createIndex(times),
      values: createIndex(values),
    },
  };
}
