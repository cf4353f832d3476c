import { COACH_CONTEXT_MESSAGE_COUNT } from '@stillspark/core';

const MAX_REPLY_WORDS = 45;
const MAX_DIALOGUE_ACT_ID_LENGTH = 200;
const CONTEXT_REPLY_COUNT = COACH_CONTEXT_MESSAGE_COUNT / 2;

const getQuestion = ({ text }) => text.split(/(?<=\.)"? /).at(-1);

function repeatsQuestion(reply, index, replies) {
  const earlierReplies = replies.slice(Math.max(0, index - CONTEXT_REPLY_COUNT), index);
  return earlierReplies.map(getQuestion).includes(getQuestion(reply));
}

const VIOLATIONS = {
  'does not end in exactly one question': ({ text }) => !/^[^?]+\?$/.test(text),
  'has more than 45 words': ({ text }) => text.split(' ').length > MAX_REPLY_WORDS,
  'has an over-long dialogueActId': ({ dialogueActId }) =>
    dialogueActId.length > MAX_DIALOGUE_ACT_ID_LENGTH,
  'repeats a question within the context': repeatsQuestion,
};

/** Returns one line for each rule of form that a reply in one conversation breaks. */
export function listRuleViolations(replies) {
  return Object.entries(VIOLATIONS).flatMap(([description, isViolated]) =>
    replies.filter(isViolated).map(({ text }) => `"${text}" ${description}`),
  );
}
