import { DIRECTORY_SCHEMAS, FILE_SCHEMAS } from './fileSchemas.js';

/** Returns each file of `script` as `{file, data}`, where `file` is its path in content/. */
export function listFiles(script) {
  const nestedEntries = Object.keys(DIRECTORY_SCHEMAS).flatMap((directory) =>
    Object.entries(script[directory]).map(([id, data]) => [`${directory}/${id}`, data]),
  );
  const rootEntries = Object.keys(FILE_SCHEMAS).map((name) => [name, script[name]]);
  return [...nestedEntries, ...rootEntries].map(([name, data]) => ({
    file: `coach/${name}.yaml`,
    data,
  }));
}

/** Returns every string nested in `value` as `{keys, text}`, where `keys` is its path. */
export function listStrings(value, keys = []) {
  if (typeof value === 'string') return [{ keys, text: value }];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listStrings(child, [...keys, key]));
}
