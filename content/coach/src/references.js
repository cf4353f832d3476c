import { listFiles, listStrings } from './traversal.js';

/** Returns the ids that the string `text` at the path `keys` refers to, as `{kind, id}`. */
function listReferences({ keys, text }) {
  const listName = keys.at(-2);
  if (listName === 'actions') return [{ kind: 'action', id: text }];
  if (listName === 'relatedTopics') return [{ kind: 'topic', id: text }];
  if (listName === 'personGroups') return [{ kind: 'person group', id: text }];
  if (keys.at(-3) === 'questions') return [{ kind: 'stage', id: listName }];
  return [...text.matchAll(/<(\w+)>/g)].map(([, id]) => ({ kind: 'word class', id }));
}

export function findBrokenReferences(script) {
  const knownIds = {
    action: Object.keys(script.actions.actions),
    topic: Object.keys(script.topics),
    stage: Object.values(script.stages).flatMap(({ stages }) => Object.keys(stages)),
    'person group': Object.values(script.slots.people).map(({ group }) => group),
    'word class': Object.keys(script.language.wordClasses),
  };

  return listFiles(script).flatMap(({ file, data }) =>
    listStrings(data).flatMap((string) =>
      listReferences(string)
        .filter(({ kind, id }) => !knownIds[kind].includes(id))
        .map(({ kind, id }) => ({
          file,
          field: string.keys.slice(0, -1).join(' > '),
          value: id,
          message: `There is no ${kind} with this name.`,
        })),
    ),
  );
}
