const MAX_VALUE_LENGTH = 100;

/** A problem that prevents a file from being read any further. */
export class SourceError extends Error {
  constructor(message, { field = null, value = null } = {}) {
    super(message);
    this.field = field;
    this.value = value;
  }
}

/** `field` and `value` are null where the problem concerns a whole file or a missing value. */
export function createProblem(file, { field = null, value = null, message }) {
  return { file, field, value, message };
}

function formatValue(value) {
  const text = typeof value === 'string' ? value.replace(/\s+/g, ' ') : JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? `"${text.slice(0, MAX_VALUE_LENGTH)}…"` : `"${text}"`;
}

/** Returns one line, such as `articles/anger.md > topic > "angr": Did you mean…`. */
export function formatProblem({ file, field, value = null, message }) {
  const location = [file, field, value === null ? null : formatValue(value)];
  return `${location.filter(Boolean).join(' > ')}: ${message}`;
}
