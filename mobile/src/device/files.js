import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Text files in the app's document directory. Listing or deleting an absent path is not an error. */
export const files = {
  async listNames(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText: async (path) => getFile(path).text(),
  async writeText(path, text) {
    const file = getFile(path);
    file.create({ intermediates: true });
    file.write(text);
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
};
