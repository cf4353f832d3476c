/** A Map of rows with the few queries that the in-memory repositories need. */
export class Table extends Map {
  findByKey(key) {
    return this.get(key) ?? null;
  }

  listWhere(isMatch) {
    return [...this.values()].filter(isMatch);
  }

  updateByKey(key, changes) {
    if (this.has(key)) this.set(key, { ...this.get(key), ...changes });
  }

  deleteWhere(isMatch) {
    for (const [key, row] of this) {
      if (isMatch(row)) this.delete(key);
    }
  }
}
