import { respondToClosedAnswer } from '../rules/closedAnswers.js';
import { respondToOpenAnswer } from '../rules/openAnswers.js';
import { respondToPathRequest } from '../rules/paths.js';
import { respondToIntent } from '../rules/repairs.js';
import { respondToRestrictedTopic } from '../rules/restrictedTopics.js';
import { respondAfterSafetyReply } from '../rules/safety.js';
import { respondToSharedEntry } from '../rules/sharedEntry.js';
import { respondToNewTopic, respondToPriorityTopic, respondWithoutTopic } from '../rules/topics.js';

/** In order of priority. Each rule returns a dialogue act, or null when it does not apply. */
const RULES = [
  respondAfterSafetyReply,
  respondToRestrictedTopic,
  respondToSharedEntry,
  respondToClosedAnswer,
  respondToPriorityTopic,
  respondToIntent,
  respondToNewTopic,
  respondToPathRequest,
  respondWithoutTopic,
];

/** Returns the dialogue act for `turn`, which is `{script, state, history, message}`. */
export function selectDialogueAct(turn) {
  for (const rule of RULES) {
    const act = rule(turn);
    if (act) return act;
  }
  return respondToOpenAnswer(turn);
}
