import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { validateFields } from '../../src/validation.js';
import { findDuplicateSituations, findIgnoredAlternatives } from './conflicts.js';
import { DIRECTORY_SCHEMAS, FILE_SCHEMAS } from './fileSchemas.js';
import { findBrokenReferences } from './references.js';

const SCRIPT_DIRECTORY = path.join(import.meta.dirname, '..');
const CROSS_FILE_CHECKS = [findBrokenReferences, findDuplicateSituations, findIgnoredAlternatives];

function readScriptFile(directory, fileName, schema) {
  const file = `coach/${fileName}`;
  const document = parseDocument(readFileSync(path.join(directory, fileName), 'utf8'));
  if (document.errors.length > 0) {
    return { problems: document.errors.map(({ message }) => ({ file, field: null, message })) };
  }
  const { data, issues } = validateFields(schema, document.toJS());
  return { data, problems: issues.map((issue) => ({ file, ...issue })) };
}

function readScript(directory) {
  const script = {};
  const problems = [];
  const readData = (fileName, schema) => {
    const result = readScriptFile(directory, fileName, schema);
    problems.push(...result.problems);
    return result.data;
  };

  for (const [name, schema] of Object.entries(FILE_SCHEMAS)) {
    script[name] = readData(`${name}.yaml`, schema);
  }
  for (const [name, schema] of Object.entries(DIRECTORY_SCHEMAS)) {
    const entries = readdirSync(path.join(directory, name))
      .filter((fileName) => fileName.endsWith('.yaml') && !fileName.startsWith('.'))
      .sort()
      .map((fileName) => [path.parse(fileName).name, readData(`${name}/${fileName}`, schema)]);
    script[name] = Object.fromEntries(entries);
  }
  if (problems.length > 0) return { problems };
  return { script, problems: CROSS_FILE_CHECKS.flatMap((findProblems) => findProblems(script)) };
}

/** Returns the script's problems as `{file, field, value, message}`. */
export function checkCoachScript(directory = SCRIPT_DIRECTORY) {
  return readScript(directory).problems;
}

/** Returns the parsed files by name, as in `script.cues` and `script.topics.school`. */
export function loadCoachScript(directory = SCRIPT_DIRECTORY) {
  const { script, problems } = readScript(directory);
  if (problems.length > 0) {
    const lines = problems.map(({ file, field, message }) => `${file}: ${field}: ${message}`);
    throw new Error(`The coach script is invalid:\n${lines.join('\n')}`);
  }
  return script;
}
