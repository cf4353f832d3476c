// Curly quotes that enclose a whole value: after a field name, after a list dash or alone on a line.
const DOUBLE_QUOTED_VALUE_PATTERN = /(^ *(?:- +)?|: +)“((?:[^“”\n]|“[^“”\n]*”)*)”(?=,?$)/gm;
const SINGLE_QUOTED_VALUE_PATTERN = /(^ *(?:- +)?|: +)‘([^‘\n]*)’$/gm;

export function straightenQuotes(text) {
  return text.replace(/[“”„]/g, '"').replace(/[‘’‚]/g, "'");
}

function straightenDelimiters(text) {
  return text
    .replace(DOUBLE_QUOTED_VALUE_PATTERN, '$1"$2"')
    .replace(SINGLE_QUOTED_VALUE_PATTERN, "$1'$2'");
}

function reviveValue(key, value) {
  return typeof value === 'string' ? straightenQuotes(value) : value;
}

/**
 * Parses YAML or JSON with `parse(text, reviver)`, reading curly quotes as straight ones.
 * A curly quote inside a quoted value would end that value once straightened, so a text that
 * fails that way is parsed with only its delimiters straightened.
 */
export function parseWithStraightQuotes(text, parse) {
  try {
    return parse(straightenQuotes(text));
  } catch {
    return parse(straightenDelimiters(text), reviveValue);
  }
}
