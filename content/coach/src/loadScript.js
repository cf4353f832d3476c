import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { DIRECTORY_SCHEMAS, FILE_SCHEMAS } from './fileSchemas.js';
import { findBrokenReferences } from './references.js';

const SCRIPT_DIRECTORY = path.join(import.meta.dirname, '..');

function readScriptFile(directory, fileName, schema) {
  const file = `coach/${fileName}`;
  const document = parseDocument(readFileSync(path.join(directory, fileName), 'utf8'));
  if (document.errors.length > 0) {
    return { problems: document.errors.map(({ message }) => ({ file, field: 'YAML', message })) };
  }
  const { data, error } = schema.safeParse(document.toJS(), { reportInput: true });
  const problems = (error?.issues ?? []).map(({ path: keys, input, message }) => ({
    file,
    field: keys.join('.'),
    value: typeof input === 'object' ? undefined : input,
    message,
  }));
  return { data, problems };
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
      .filter((fileName) => fileName.endsWith('.yaml'))
      .sort()
      .map((fileName) => [path.parse(fileName).name, readData(`${name}/${fileName}`, schema)]);
    script[name] = Object.fromEntries(entries);
  }
  return { script, problems: problems.length > 0 ? problems : findBrokenReferences(script) };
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
