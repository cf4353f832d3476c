import { readFileSync } from 'node:fs';

/** Returns the rows of the JSON Lines file at `filePath`. */
export function readJsonLines(filePath) {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [JSON.parse(line.trim())];
    } catch (error) {
      throw new SyntaxError(`${filePath}:${index + 1} is not valid JSON`, { cause: error });
    }
  });
}

/** Returns `foldCount` pairs of `{trainingRows, testRows}`; each of `rows` is tested once. */
export function splitIntoFolds(rows, foldCount) {
  return Array.from({ length: foldCount }, (_, foldIndex) => ({
    trainingRows: rows.filter((row, index) => index % foldCount !== foldIndex),
    testRows: rows.filter((row, index) => index % foldCount === foldIndex),
  }));
}
