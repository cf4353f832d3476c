import { formatProblem, loadLibrary } from '../index.js';

const { library, problems } = await loadLibrary(process.argv[2]);

for (const problem of problems) console.error(formatProblem(problem));
console.log(`${problems.length} problems in ${library.steps.length} steps and the other content.`);
process.exitCode = problems.length > 0 ? 1 : 0;
