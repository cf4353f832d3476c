/** Returns each of `words` and each pair of adjacent words, as classifier features. */
export function extractWordFeatures(words) {
  const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...words, ...wordPairs];
}
