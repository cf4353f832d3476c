// A key function maps a record to its partition (a directory) and its file name. Partitions keep
// each directory listing short, however many years of records there are.

const getKeyById = ({ id }) => ({ partition: 'all', name: id });
const getKeyByDate = ({ date, id }) => ({ partition: date.slice(0, 7), name: `${date}_${id}` });

/** The key function of each encrypted collection. Export and backup cover every one of them. */
export const KEY_FUNCTIONS = {
  journalEntries: getKeyByDate,
  moodCheckIns: getKeyByDate,
  drafts: getKeyById,
  enrollments: getKeyById,
  reflections: ({ enrollmentId, id }) => ({ partition: enrollmentId, name: id }),
  routines: getKeyById,
  routineChecks: getKeyByDate,
  conversations: getKeyById,
  messages: ({ conversationId, id }) => ({ partition: conversationId, name: id }),
};
