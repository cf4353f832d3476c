import { defineTable } from '../database/table.js';

const { selectList, insertSql, getValues } = defineTable('content_bundles', ['version', 'library']);

export function createContentBundleRepository({ findRow, runStatement }) {
  return {
    /** Makes other publishers wait until the transaction ends. Readers are not blocked. */
    lockForPublishing: () => runStatement('LOCK TABLE content_bundles IN EXCLUSIVE MODE'),

    insert: (bundle) => runStatement(insertSql, getValues(bundle)),

    findLatestVersion: async () =>
      (await findRow('SELECT max(version) AS version FROM content_bundles')).version,

    findByVersion: (version) =>
      findRow(`SELECT ${selectList} FROM content_bundles WHERE version = $1`, [version]),
  };
}
