export { checkCoachScript, loadCoachScript } from './src/loadScript.js';
export { listCoachScriptSections } from './src/listSections.js';
