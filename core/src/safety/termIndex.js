import { getLanguage, splitEntries } from './language.js';

const createNode = () => ({ children: new Map(), terms: new Set() });

function collectPhrases(node, tokens, index, phrases) {
  if (!node) return;
  if (node.terms.size > 0) phrases.push({ terms: node.terms, end: index });
  if (index === tokens.length) return;
  const { word, baseForm } = tokens[index];
  collectPhrases(node.children.get(word), tokens, index + 1, phrases);
  if (baseForm !== word) collectPhrases(node.children.get(baseForm), tokens, index + 1, phrases);
}

/** Returns true when a phrase of `term` starts at the tagged `token`. */
export function startsTerm(token, term) {
  return token.phrases.some(({ terms }) => terms.has(term));
}

/**
 * Indexes the phrases of `terms` in a trie of words. Each term is a comma-separated list of phrases
 * and of names in `termClasses`.
 */
export function createTermIndex(terms, termClasses) {
  const { adverbs, fillerWords } = getLanguage();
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
    for (const entry of term.split(', ')) {
      for (const node of resolveEntry(entry)) node.terms.add(term);
    }
  }

  /** Returns `tokens`, each with the `phrases` that start at it, and the set of all their `terms`. */
  function tagTokens(untaggedTokens) {
    const foundTerms = new Set();
    const tokens = untaggedTokens.map(({ word, baseForm }, index) => {
      const phrases = [];
      collectPhrases(root, untaggedTokens, index, phrases);
      for (const phrase of phrases) phrase.terms.forEach((term) => foundTerms.add(term));
      const isListed = words.has(word) || words.has(baseForm);
      return { word, baseForm, phrases, isListed, isAdverb: adverbs.has(word) };
    });
    return { tokens, terms: foundTerms };
  }

  return { words, tagTokens };
}
