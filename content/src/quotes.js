// Curly quotes that enclose a whole value: after a field name, after a list dash or alone on a line.
const DOUBLE_QUOTED_VALUE_PATTERN = /(^ *(?:- +)?|: +)“((?:[^“”\n]|“[^“”\n]*”)*)”(?=,?$)/gm;
const SINGLE_QUOTED_VALUE_PATTERN = /(^ *(?:- +)?|: +)‘([^‘\n]*)’$/gm;

export function straightenQuotes(text) {
  return text.replace(/[“”„]/g, '"').replace(/[‘’‚]/g, "'");
}

export function straightenDelimiters(text) {
  return text
    .replace(DOUBLE_QUOTED_VALUE_PATTERN, '$1"$2"')
    .replace(SINGLE_QUOTED_VALUE_PATTERN, "$1'$2'");
}

/** A reviver for the JSON and YAML parsers. */
export function reviveWithStraightQuotes(key, value) {
  return typeof value === 'string' ? straightenQuotes(value) : value;
}
