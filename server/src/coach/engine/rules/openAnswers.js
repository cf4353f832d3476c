import { findAffirmedEntries } from '../analysis/patterns.js';
import { createKey } from '../createKey.js';
import { askNextStage, askStage } from '../dialogue/acts.js';
import { findStageAnswer, listReflections } from '../dialogue/reflections.js';
import { completeStages, enterPath, INTAKE_STAGES, PATH_STAGES } from '../dialogue/stages.js';
import { fillSlots, listSubjects } from '../dialogue/state.js';
import { retryQuestion } from './repairs.js';

const MAX_UNRECOGNIZED_COUNT = 2;
const STORY_STAGES = ['situation', 'detail'];
const CHOICE_STAGES = ['action', 'action_check', 'other_action'];

function findValueId({ words }, { indexes, language }) {
  return findAffirmedEntries(indexes.values, words, language)[0]?.id ?? null;
}

function recordAnswer({ script, state, message }, stage) {
  const filledState = stage.isHypothetical ? state : fillSlots(state, message, script);
  // Someone who keeps telling their story when offered a choice of paths is venting.
  if (stage.id === 'path') return enterPath(filledState, state.path ?? 'vent');
  const valueId = stage.id === 'values' ? findValueId(message, script) : state.valueId;
  return completeStages({ ...filledState, valueId }, stage.id);
}

/** Returns groups of lines that are harmless after any answer to the previous question. */
function listAcknowledgements({ script, state, history, message }, stage) {
  const detail = listSubjects(state, script)
    .flatMap(({ details }) => details)
    .find(({ question }) => createKey(question) === history.lineKeys.at(-1));
  const minorCues = stage.isHypothetical ? [] : message.cues.filter(({ isMinor }) => isMinor);
  return [
    detail && [detail.acknowledgement],
    ...minorCues.map(({ reflections }) => reflections),
    STORY_STAGES.includes(stage.id) && script.topics.get(state.topicId).acknowledgements,
    stage.acknowledgements,
  ];
}

/** Moves on without judging the answer. After two in a row, says so and offers ways out. */
function respondToUnrecognizedAnswer({ script, state }, acknowledgements, nextState) {
  if (state.unrecognizedCount < MAX_UNRECOGNIZED_COUNT) {
    const unrecognizedCount = state.unrecognizedCount + 1;
    return askNextStage(nextState, acknowledgements, { unrecognizedCount });
  }
  const act = askNextStage(nextState, [script.transitions.statements.notFollowing]);
  const hasOwnReplies = script.stages.get(act.state.stageId).quickReplies !== undefined;
  return hasOwnReplies ? act : { ...act, quickReplies: script.stages.get('stuck').quickReplies };
}

/** Takes the message as the answer to the previous question, reflects it, and asks the next. */
export function respondToOpenAnswer(turn) {
  const { script, state, message } = turn;
  const stage = script.stages.get(state.stageId);
  if (CHOICE_STAGES.includes(stage.id)) {
    return retryQuestion(turn, [...listReflections(turn), stage.acknowledgements]);
  }

  // These stages approve of the answer, and this one may be an undetected restricted topic.
  const isApproving = stage.isHypothetical || state.topicId === 'positive';
  if (isApproving && message.signals.has('health')) {
    const neutralState = completeStages(state, stage.id, ...PATH_STAGES.savour);
    return askNextStage(neutralState, [script.transitions.statements.neutral]);
  }

  const nextState = recordAnswer(turn, stage);
  const answer = findStageAnswer(turn, stage.id);
  if (answer?.questions) {
    const { reflections, questions, quickReplies } = answer;
    return { ...askStage('follow_up', nextState, [reflections]), questions, quickReplies };
  }

  const reflections = stage.isHypothetical ? [] : listReflections(turn);
  const statements = [
    nextState.valueId !== state.valueId && script.transitions.statements.valueNamed,
    // The intake stages' own answers are vaguer than a cue or a named feeling.
    ...(INTAKE_STAGES.includes(stage.id)
      ? [...reflections, answer?.reflections]
      : [answer?.reflections, ...reflections]),
  ].filter(Boolean);
  const acknowledgements = listAcknowledgements(turn, stage);
  // Where the user is confiding or imagining, an unrecognized answer is expected and not a miss.
  const isMiss = statements.length === 0 && !stage.isHypothetical && stage.id !== 'unsaid';
  if (isMiss) return respondToUnrecognizedAnswer(turn, acknowledgements, nextState);
  return askNextStage(nextState, [...statements, ...acknowledgements]);
}
