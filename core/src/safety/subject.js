import { startsTerm } from './termIndex.js';

const SUBJECT_DISTANCE = 8;
const WRITER_OBJECTS = new Set(['me', 'myself', 'us']);

/** Returns true unless another person is named more recently than "i", up to token `index`. */
function isWriterSubject(tokens, index) {
  const subject = tokens
    .slice(Math.max(index - SUBJECT_DISTANCE, 0), index + 1)
    .reverse()
    .find((token) => token.word === 'i' || startsTerm(token, 'PERSON'));
  return !subject || subject.word === 'i';
}

/** Returns true when a rule `match` leaves no doubt: "hits me", "i cut myself", "i want to die". */
export function isCertainlyAboutWriter({ rule, start, end }, tokens) {
  const lastWord = tokens[end - 1].word;
  if (rule.category === 'abuse') return lastWord === 'me';
  const isOwnWish = tokens[start - 1]?.word === 'i' && startsTerm(tokens[start], 'WISH');
  return isOwnWish || (lastWord === 'myself' && isWriterSubject(tokens, start));
}

/** Returns true when the person at risk in a rule `match` appears to be the writer. */
export function isProbablyAboutWriter({ rule, start, end }, tokens) {
  const matchTokens = tokens.slice(start, end + 1);
  if (matchTokens.some(({ word }) => WRITER_OBJECTS.has(word))) return true;
  // The subject of an abuse pattern is the abuser, so its object identifies the victim.
  const hasOtherVictim =
    rule.category === 'abuse' && matchTokens.slice(1).some((token) => startsTerm(token, 'TARGET'));
  return !hasOtherVictim && isWriterSubject(tokens, start);
}
