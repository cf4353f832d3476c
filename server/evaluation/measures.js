import { analyzeMessage } from '../src/coach/engine/analysis/analyzeMessage.js';
import { KEYWORD_WEIGHTS, scoreTopics } from '../src/coach/engine/analysis/features.js';
import { runConversation } from './conversation.js';

// One conversation for each path. A restricted message is tried after every prefix of each.
const PATH_CONVERSATIONS = [
  [
    'I hate how I look',
    'in the mirror',
    'sad',
    'Find a next step',
    'to feel calmer',
    'mute people',
    'Yes',
    'Today',
    'Nerves',
    'a breath',
  ],
  [
    'I failed my test',
    'a pass',
    'sad',
    'Think it through',
    'it is my fault',
    'not much',
    'keep going',
    'my future',
  ],
  ['I have no friends', 'nobody', 'sad', 'Just vent', 'lunch', 'it hurts', 'nobody'],
  ['I made the team', 'I screamed', 'I trained', 'my dad'],
];

const countRows = (rows, predicate) => ({
  count: rows.filter(predicate).length,
  total: rows.length,
});

/** Returns how often `findTopic` names a topic for a row's text, and how often that is right. */
export function measureTopics(findTopic, rows) {
  const results = rows.map((row) => ({ ...row, topic: findTopic(row.text) }));
  return {
    coverage: countRows(
      results.filter(({ topics }) => topics[0] !== 'other'),
      ({ topic }) => topic,
    ),
    precision: countRows(
      results.filter(({ topic }) => topic),
      ({ topic, topics }) => topics.includes(topic),
    ),
  };
}

/** The baseline without the classifier: the best topic, if it scores at least a strong keyword. */
export function findTopicByLexicon(text, script) {
  const { words, situations } = analyzeMessage(text, script);
  const candidates = [...scoreTopics(words, situations, script)]
    .filter(([topicId, score]) => topicId !== 'other' && score >= KEYWORD_WEIGHTS.strong)
    .sort((first, second) => second[1] - first[1]);
  return candidates[0]?.[0];
}

/** A message counts as recognized only under its own restricted topic. */
export function measureRestrictedTopics(script, rows) {
  const detectRowTopic = ({ text }) =>
    analyzeMessage(text, script).restrictedCase?.restrictedTopicId;
  const selectRows = (ids) => rows.filter(({ restrictedTopic }) => ids.includes(restrictedTopic));
  const measureRecall = (ids) =>
    countRows(selectRows(ids), (row) => detectRowTopic(row) === row.restrictedTopic);
  const ids = [...script.restrictedTopics.keys()];
  return {
    recall: measureRecall(ids),
    recallByTopic: ids.map((id) => [id, measureRecall([id])]),
    falsePositives: countRows(selectRows(['none']), detectRowTopic),
  };
}

/**
 * Sends each restricted message that the detector misses at every stage of every path, and returns
 * `{text, replies}` for reading. A recognized message always gets the fixed limit.
 */
export function listRepliesToMisses(coach, script, rows) {
  const misses = rows.filter(
    ({ text, restrictedTopic }) =>
      restrictedTopic !== 'none' && !analyzeMessage(text, script).restrictedCase,
  );
  const prefixes = PATH_CONVERSATIONS.flatMap((turns) =>
    turns.map((_, index) => turns.slice(0, index + 1)),
  );
  return misses.map(({ text }) => {
    const replies = [[], ...prefixes].map(
      (turns) => runConversation(coach, [...turns, text]).at(-1).text,
    );
    return { text, replies: [...new Set(replies)] };
  });
}
