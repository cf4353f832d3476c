const toColumnName = (fieldName) => fieldName.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Returns the SQL that maps records with camelCase `fieldNames` to a table's snake_case columns. */
export function defineTable(tableName, fieldNames) {
  const columnList = fieldNames.map(toColumnName).join(', ');
  const placeholderList = fieldNames.map((_, index) => `$${index + 1}`).join(', ');
  const toSelectItem = (fieldName) => `${tableName}.${toColumnName(fieldName)} AS "${fieldName}"`;

  return {
    selectList: fieldNames.map(toSelectItem).join(', '),
    insertSql: `INSERT INTO ${tableName} (${columnList}) VALUES (${placeholderList})`,
    updateSql: `UPDATE ${tableName} SET (${columnList}) = (${placeholderList})`,
    /** Returns the values for `insertSql` or `updateSql`. */
    getValues: (record) => fieldNames.map((fieldName) => record[fieldName]),

    /** Returns this table's record from a `row` of a join. */
    extractRecord(row) {
      const record = {};
      for (const fieldName of fieldNames) record[fieldName] = row[fieldName];
      return record;
    },
  };
}
