import { createKey } from '../createKey.js';

const PLACEHOLDER = /\{(\w+)\}/g;

function listUsableLines(templates, phrases) {
  return templates.flatMap((template) => {
    const names = [...template.matchAll(PLACEHOLDER)].map(([, name]) => name);
    if (!names.every((name) => phrases[name])) return [];
    const text = template.replace(PLACEHOLDER, (_, name) => phrases[name]);
    return {
      key: createKey(template),
      text: text[0].toUpperCase() + text.slice(1),
      slotCount: names.length,
    };
  });
}

/**
 * Returns `{key, text}` for an unused line from the first of `groups` that has one, or else for the
 * least recently used line. Within a group, lines that mention more of `phrases` win, and `seed`
 * breaks ties. `usedKeys` is ordered from oldest to newest.
 */
export function selectLine(groups, { phrases, usedKeys, seed }) {
  const usedLines = [];
  for (const templates of groups.filter(Boolean)) {
    const lines = listUsableLines(templates, phrases);
    const unusedLines = lines.filter(({ key }) => !usedKeys.includes(key));
    if (unusedLines.length > 0) {
      const maxSlotCount = Math.max(...unusedLines.map(({ slotCount }) => slotCount));
      const bestLines = unusedLines.filter(({ slotCount }) => slotCount === maxSlotCount);
      return bestLines[seed % bestLines.length];
    }
    usedLines.push(...lines);
  }
  const getLastUse = ({ key }) => usedKeys.lastIndexOf(key);
  return usedLines.sort((first, second) => getLastUse(first) - getLastUse(second))[0];
}
