import { listFiles, listStrings } from './traversal.js';

const PATTERN_FIELDS = ['patterns', 'exceptions', 'strong', 'weak'];

/** An ignored word is dropped from patterns too, which would leave an alternative with no words. */
export function findIgnoredAlternatives(script) {
  const { ignoredWords } = script.language;
  const isIgnored = (phrase) => phrase.split('_').every((word) => ignoredWords.includes(word));

  return listFiles(script).flatMap(({ file, data }) =>
    listStrings(data)
      .filter(({ keys }) => PATTERN_FIELDS.includes(keys.at(-2)))
      .filter(({ text }) => text.split(/[ |?]/).some(isIgnored))
      .map(({ keys, text }) => ({
        file,
        field: keys.slice(0, -1).join(' > '),
        value: text,
        message: 'One of these words is in ignoredWords in language.yaml. Remove it here.',
      })),
  );
}

export function findDuplicateSituations(script) {
  const situations = Object.entries(script.topics).flatMap(([topicId, topic]) =>
    Object.keys(topic.situations).map((id) => ({ id, topicId })),
  );
  return situations
    .filter(({ id }, index) => situations.findIndex((other) => other.id === id) < index)
    .map(({ id, topicId }) => ({
      file: `coach/topics/${topicId}.yaml`,
      field: 'situations',
      value: id,
      message: 'Another topic has a situation with this name. Choose a different one.',
    }));
}
