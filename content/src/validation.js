// Translates Zod's issues into `{field, value, message}` in an editor's words.
import leven from 'leven';

const MAX_EDIT_DISTANCE_RATIO = 0.4;

const MESSAGES_BY_EXPECTED_TYPE = {
  array: 'This must be a list: one item a line after a dash and a space, or all inside [ and ].',
  boolean: 'Write true or false, without quotes.',
  int: 'Write a whole number.',
  number: 'Write a whole number, without quotes.',
  object: 'This must be a group of fields, each with a name and a value.',
  string: 'This must be text. If it is a number or has a colon in it, put double quotes around it.',
};

function findNearestName(name, candidates) {
  const measureDistance = (candidate) => leven(name.toLowerCase(), candidate.toLowerCase());
  return candidates
    .filter(
      (candidate) => measureDistance(candidate) <= Math.ceil(name.length * MAX_EDIT_DISTANCE_RATIO),
    )
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

function getValueAtPath(input, path) {
  return path.reduce((value, key) => value?.[key], input);
}

/** Names a list item by its id or code where it has one, and otherwise counts from 1. */
function formatPath(input, path) {
  const names = path.map((key, index) => {
    if (typeof key === 'string') return key;
    const item = getValueAtPath(input, path.slice(0, index + 1));
    return item?.id ?? item?.code ?? `item ${key + 1}`;
  });
  return names.join(' > ') || null;
}

function describeChoices(value, choices) {
  const suggestion = findNearestName(String(value), choices);
  const message = `Choose one of: ${choices.join(', ')}.`;
  return suggestion ? `Did you mean "${suggestion}"? ${message}` : message;
}

function describeIssue(issue, value) {
  if (issue.code === 'custom') return issue.message;
  if (value === undefined) return 'This field is missing. Add it.';
  if (value === null) return 'This is empty. Write something here.';
  if (issue.code === 'invalid_type') return MESSAGES_BY_EXPECTED_TYPE[issue.expected];
  if (issue.code === 'invalid_value') return describeChoices(value, issue.values);
  if (issue.code === 'invalid_union') return describeChoices(value, issue.options);
  return issue.message;
}

/** Zod exposes the schema of an issue only to this callback, so the field names go in `message`. */
function listAllowedFields(issue) {
  if (issue.code !== 'unrecognized_keys') return undefined;
  // `body` is the text below the front matter, not a field that an editor names.
  const fieldNames = Object.keys(issue.inst.shape).filter((name) => name !== 'body');
  return fieldNames.join(', ');
}

function listUnknownFields(input, { path, keys, message: allowedFields }) {
  const parent = getValueAtPath(input, path);
  const absentFields = allowedFields.split(', ').filter((name) => !(name in parent));
  return keys.map((key) => {
    const suggestion = findNearestName(key, absentFields);
    const advice = suggestion
      ? `Did you mean "${suggestion}"?`
      : `The fields are: ${allowedFields}.`;
    return {
      field: formatPath(input, [...path, key]),
      value: parent[key],
      message: `There is no field with this name. ${advice}`,
      intendedField: suggestion && formatPath(input, [...path, suggestion]),
    };
  });
}

/** Returns `{data, issues}`. Invalid `input` is returned as `data`, so later checks still see it. */
export function validateFields(schema, input) {
  const result = schema.safeParse(input, { error: listAllowedFields });
  if (result.success) return { data: result.data, issues: [] };

  const issues = result.error.issues.flatMap((issue) => {
    if (issue.code === 'unrecognized_keys') return listUnknownFields(input, issue);
    const value = issue.params ? issue.params.value : getValueAtPath(input, issue.path);
    return { field: formatPath(input, issue.path), value, message: describeIssue(issue, value) };
  });
  // A misspelt field is one mistake, so the intended field is not also reported as missing.
  const intendedFields = new Set(issues.map((issue) => issue.intendedField));
  return { data: input, issues: issues.filter((issue) => !intendedFields.has(issue.field)) };
}
