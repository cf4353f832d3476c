import { DIRECTORY_SCHEMAS, FILE_SCHEMAS } from './fileSchemas.js';

/** Returns each file of `script` as `{name, data}`, where `name` is its path without `.yaml`. */
export function listFiles(script) {
  const nestedFiles = Object.keys(DIRECTORY_SCHEMAS).flatMap((directory) =>
    Object.entries(script[directory]).map(([id, data]) => ({ name: `${directory}/${id}`, data })),
  );
  const rootFiles = Object.keys(FILE_SCHEMAS).map((name) => ({ name, data: script[name] }));
  return [...nestedFiles, ...rootFiles];
}

/** Returns every string nested in `value` as `{keys, text}`, where `keys` is its path. */
export function listStrings(value, keys = []) {
  if (typeof value === 'string') return [{ keys, text: value }];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listStrings(child, [...keys, key]));
}
