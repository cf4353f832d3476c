import { loadCoachScript } from './loadScript.js';
import { listFiles, listStrings } from './traversal.js';

const USER_VISIBLE_FIELDS = new Set([
  'acknowledgements',
  'adultQuestions',
  'details',
  'entryPrefix',
  'label',
  'nextStepReply',
  'phrase',
  'questions',
  'quickReplies',
  'reflections',
  'reserveQuestions',
  'statements',
  'summaries',
]);

function isUserVisible({ keys }) {
  return keys.at(-1) === 'summary' || keys.some((key) => USER_VISIBLE_FIELDS.has(key));
}

/** Returns everything that the coach can say, one section a file, for review. */
export function listCoachScriptSections(directory) {
  return listFiles(loadCoachScript(directory))
    .map(({ data }) => ({
      title: data.title,
      reviewedBy: data.reviewedBy,
      reviewedOn: data.reviewedOn,
      lines: listStrings(data)
        .filter(isUserVisible)
        .map(({ keys, text }) => ({ id: keys.join('.'), text })),
    }))
    .filter(({ lines }) => lines.length > 0);
}
