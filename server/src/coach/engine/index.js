import { loadCoachScript } from '@stillspark/content/coach';
import { analyzeMessage, analyzeSharedEntry } from './analysis/analyzeMessage.js';
import { compileScript } from './compileScript.js';
import { renderReply } from './dialogue/renderReply.js';
import { restoreDialogueState } from './dialogue/restoreDialogueState.js';
import { selectDialogueAct } from './dialogue/selectDialogueAct.js';

/** Loads the script once. The coach keeps no state: each `dialogueActId` carries it. */
export function createCoach() {
  const script = compileScript(loadCoachScript());

  return {
    createReply({ messages, sharedEntry }) {
      const { text } = messages.at(-1);
      const { state, history } = restoreDialogueState(messages.slice(0, -1), script);
      const message = sharedEntry
        ? analyzeSharedEntry(sharedEntry, text, script)
        : analyzeMessage(text, script);
      const turn = { script, state, history, message };
      return renderReply(selectDialogueAct(turn), turn);
    },
  };
}
