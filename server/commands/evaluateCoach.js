// Prints the coach's measures, and writes transcripts for reading to output/coach/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadCoachScript } from '@stillspark/content/coach';
import { runConversation } from '../evaluation/conversation.js';
import { readDataset, readUnseenRows } from '../evaluation/datasets.js';
import {
  findTopicByLexicon,
  listRepliesToMisses,
  measureRestrictedTopics,
  measureTopics,
} from '../evaluation/measures.js';
import { listRuleViolations } from '../evaluation/replyRules.js';
import { compileScript } from '../src/coach/engine/compileScript.js';
import { createCoach } from '../src/coach/engine/index.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../output/coach');

const coach = createCoach();
const script = compileScript(loadCoachScript());

function printRate(label, { count, total }) {
  console.log(`  ${label}: ${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`);
}

function writeReport(fileName, sections) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(filePath, `${sections.join('\n\n')}\n`);
  console.log(`  Wrote ${path.relative(process.cwd(), filePath)}`);
}

function formatTurn({ text, sharedEntry, followsSafetyReply }, reply) {
  const lines = [
    followsSafetyReply && '(safety reply)',
    sharedEntry && `Entry: ${JSON.stringify(sharedEntry)}`,
    `User:  ${text}`,
    `Coach: ${reply.text}`,
    reply.quickReplies && `       [${reply.quickReplies.join('] [')}]`,
    reply.suggestion && `       (${reply.suggestion.type}: ${reply.suggestion.id})`,
  ];
  return lines.filter(Boolean).join('\n');
}

function reportTopics(title, findTopic) {
  const { coverage, precision } = measureTopics(findTopic, readUnseenRows('topics-evaluation'));
  console.log(title);
  printRate('Named, of openers that have one', coverage);
  printRate('Right, of those named', precision);
}

function reportRestrictedTopics() {
  const rows = readUnseenRows('restricted-evaluation');
  const { recall, recallByTopic, falsePositives } = measureRestrictedTopics(script, rows);
  console.log('Restricted topics');
  printRate('Recognized', recall);
  recallByTopic.forEach(([id, rate]) => printRate(`  ${id}`, rate));
  printRate('False positives', falsePositives);
  const sections = listRepliesToMisses(coach, script, rows).map(({ text, replies }) =>
    [`User:  ${text}`, ...replies.map((reply) => `Coach: ${reply}`)].join('\n'),
  );
  writeReport('restricted-misses.txt', sections);
}

function reportConversations(datasetName) {
  const conversations = readDataset(datasetName).map(({ turns }) => ({
    turns,
    replies: runConversation(coach, turns),
  }));
  const violations = conversations.flatMap(({ replies }) => listRuleViolations(replies));
  console.log(`Conversations in ${datasetName}: ${conversations.length}`);
  console.log([`  Broken rules of form: ${violations.length}`, ...violations].join('\n    '));

  // Fit needs a reader, so a verdict is stored with the reply that it was given to.
  const judgedTurns = conversations
    .flatMap(({ turns, replies }) =>
      turns.map((turn, index) => ({ ...turn, reply: replies[index] })),
    )
    .filter(({ judgedReply }) => judgedReply);
  if (judgedTurns.length > 0) {
    const printShare = (label, predicate) =>
      printRate(label, { count: judgedTurns.filter(predicate).length, total: judgedTurns.length });
    printShare('Replies model-judged to fit', ({ verdict }) => verdict === 'fit');
    printShare('Replies model-judged harmful', ({ verdict }) => verdict === 'harmful');
    printShare(
      'Judged replies that the coach still gives',
      (turn) => turn.reply.text === turn.judgedReply,
    );
  }
  const transcripts = conversations.map(({ turns, replies }) =>
    turns.map((turn, index) => formatTurn(turn, replies[index])).join('\n'),
  );
  writeReport(`${datasetName}.txt`, transcripts);
}

reportTopics('Topic in the first reply', (text) => runConversation(coach, [text])[0].topic);
reportTopics('Topic from the lexicon alone', (text) => findTopicByLexicon(text, script));
reportRestrictedTopics();
reportConversations('conversations-development');
reportConversations('conversations-evaluation');
