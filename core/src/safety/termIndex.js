import { getLanguage, splitEntries } from './language.js';

const createNode = () => ({ children: new Map(), terms: new Set() });

/**
 * Indexes the phrases of `terms` in a trie of words. Each term is a comma-separated list of phrases
 * and of names in `termClasses`.
 */
export function createTermIndex(terms, termClasses) {
  const { fillerWords } = getLanguage();
  const root = createNode();
  const words = new Set();
  const nodesByEntry = new Map();

  function insertPhrase(phrase) {
    let node = root;
    for (const word of phrase.split(' ')) {
      if (fillerWords.has(word)) continue;
      if (!node.children.has(word)) node.children.set(word, createNode());
      node = node.children.get(word);
      words.add(word);
    }
    return node;
  }

  function resolveEntry(entry) {
    if (!nodesByEntry.has(entry)) {
      const lines = termClasses.get(entry);
      const nodes = lines ? splitEntries(lines).flatMap(resolveEntry) : [insertPhrase(entry)];
      nodesByEntry.set(entry, nodes);
    }
    return nodesByEntry.get(entry);
  }

  for (const term of terms) {
    for (const node of splitEntries([term]).flatMap(resolveEntry)) node.terms.add(term);
  }

  function collectTerms(node, tokens, index, endsByTerm) {
    if (!node) return;
    for (const term of node.terms) {
      const ends = endsByTerm.get(term);
      if (ends) ends.push(index);
      else endsByTerm.set(term, [index]);
    }
    if (index === tokens.length) return;
    const { word, baseForm } = tokens[index];
    collectTerms(node.children.get(word), tokens, index + 1, endsByTerm);
    if (baseForm !== word) collectTerms(node.children.get(baseForm), tokens, index + 1, endsByTerm);
  }

  /** Returns `tokens`, each with `endsByTerm`: the end indexes of the terms that start at it. */
  function tagTokens(tokens) {
    return tokens.map(({ word, baseForm }, index) => {
      const endsByTerm = new Map();
      collectTerms(root, tokens, index, endsByTerm);
      return { word, baseForm, endsByTerm };
    });
  }

  return { words, tagTokens };
}
