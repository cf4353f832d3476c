import { listActionReplies } from '../rules/planning.js';
import { encodeDialogueActId } from './dialogueActId.js';
import { findTopicCues } from './reflections.js';
import { selectLine } from './selectLine.js';
import { FINAL_STAGES } from './stages.js';
import { hasSpecificTopic, listSubjects } from './state.js';

function collectPhrases(state, { script, message }) {
  return {
    action: script.actions.get(state.candidateActionId ?? state.actionId)?.phrase,
    candidateTopic: script.topics.get(state.candidateTopicId)?.phrase,
    feeling: script.feelings.get(state.feelingId)?.phrase,
    namedPerson: message.people[0]?.phrase,
    person: script.people.get(state.personId)?.phrase,
    summary: listSubjects(state, script)[0]?.summary,
    time: script.times.get(state.timeId)?.phrase,
    topic: script.topics.get(state.topicId)?.phrase,
    value: script.values.get(state.valueId)?.phrase,
  };
}

function listStatementGroups({ state, statements }, { transitions }) {
  const summaries = state.stageId === 'summary' ? transitions.summaries[state.path] : undefined;
  return [summaries, ...statements, transitions.statements.neutral];
}

function listQuestionGroups({ state, questions }, { script, message }) {
  // A cue's question challenges a thought, which is wrong where the problem is real harm or loss.
  const allowsChallenge = !state.needsAdult && !script.topics.get(state.topicId)?.takesPriority;
  const sources = [
    ...findTopicCues({ script, state, message }),
    ...(allowsChallenge ? message.cues : []),
    ...listSubjects(state, script),
  ];
  return [
    questions,
    ...sources.map((source) => source.questions[state.stageId]),
    script.stages.get(state.stageId).questions,
    script.transitions.reserveQuestions,
  ];
}

function selectQuickReplies({ state, questions, quickReplies }, script) {
  if (quickReplies) return quickReplies;
  if (['action', 'other_action'].includes(state.stageId)) return listActionReplies(state, script);
  if (questions) return undefined;

  const stageReplies = script.stages.get(state.stageId).quickReplies;
  const offersPlan = state.stageId === 'closing' && ['vent', 'think'].includes(state.path);
  return offersPlan ? [...stageReplies, script.transitions.nextStepReply] : stageReplies;
}

function findTopicSuggestion(state, script) {
  const isDue = FINAL_STAGES.includes(state.stageId) && state.completedStages.includes('situation');
  if (!isDue || state.hasSuggested) return undefined;
  return listSubjects(state, script).find(({ suggestion }) => suggestion)?.suggestion;
}

/** Turns a dialogue act into the API's reply. The same input always gives the same reply. */
export function renderReply(act, turn) {
  const { script, history, message } = turn;
  const options = {
    phrases: collectPhrases(act.state, turn),
    usedKeys: history.lineKeys,
    // The safety lines are written in order of urgency; elsewhere the message varies the choice.
    seed: history.hasSafetyReply ? 0 : message.words.join('').length,
  };
  const statement = selectLine(listStatementGroups(act, script), options);
  const question = selectLine(listQuestionGroups(act, turn), options);

  const topicSuggestion = findTopicSuggestion(act.state, script);
  const suggestion = act.suggestion ?? topicSuggestion;
  const state = topicSuggestion ? { ...act.state, hasSuggested: true } : act.state;
  const quickReplies = selectQuickReplies(act, script);

  return {
    text: [act.prefix, statement.text, question.text].filter(Boolean).join(' '),
    dialogueActId: encodeDialogueActId({
      state,
      statementKey: statement.key,
      questionKey: question.key,
    }),
    ...(hasSpecificTopic(state) && { topic: state.topicId }),
    ...(quickReplies && { quickReplies }),
    ...(suggestion && { suggestion }),
  };
}
