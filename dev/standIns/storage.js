// Both stand-ins keep their strings in `values`, which has the get, set, delete and keys of a Map.

/** Stands in for AsyncStorage and for the secure store. */
export function createKeyValueStore(values) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFiles(values) {
  const listPaths = (directory) =>
    [...values.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    async listNames(directory) {
      const names = listPaths(directory).map(
        (path) => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async readText(path) {
      const text = values.get(path);
      if (typeof text !== 'string') throw new Error(`no file at path ${path}`);
      return text;
    },
    async writeText(path, text) {
      values.set(path, text);
    },
    async deleteFile(path) {
      values.delete(path);
    },
    async deleteDirectory(directory) {
      listPaths(directory).forEach((path) => values.delete(path));
    },
  };
}
