import { startsTerm } from './termIndex.js';

const SUBJECT_DISTANCE = 8;
const WRITER_OBJECTS = new Set(['me', 'myself', 'us']);

/** Returns true when a rule `match` leaves no doubt: "hits me", "cut myself", "i want to die". */
export function namesWriter({ rule, start, end }, tokens) {
  const lastWord = tokens[end - 1].word;
  if (rule.category === 'abuse') return lastWord === 'me';
  const isOwnWish = tokens[start - 1]?.word === 'i' && startsTerm(tokens[start], 'WISH');
  return lastWord === 'myself' || isOwnWish;
}

/** Returns true when the person at risk in a rule `match` appears to be the writer. */
export function isAboutWriter({ rule, start, end }, tokens) {
  if (tokens.slice(start, end + 1).some(({ word }) => WRITER_OBJECTS.has(word))) return true;
  // The subject of an abuse pattern is the abuser, so only its object identifies the victim.
  const hasOtherVictim = tokens
    .slice(start + 1, end + 1)
    .some((token) => startsTerm(token, 'TARGET'));
  if (rule.category === 'abuse' && hasOtherVictim) return false;
  const subject = tokens
    .slice(Math.max(start - SUBJECT_DISTANCE, 0), start + 1)
    .reverse()
    .find((token) => token.word === 'i' || startsTerm(token, 'PERSON'));
  return !subject || subject.word === 'i';
}
