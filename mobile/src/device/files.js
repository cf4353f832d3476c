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
  /** Creates a new file. It appears by an atomic rename, so a kill leaves no partial one. */
  async writeText(path, text) {
    const temporaryFile = getFile('incomplete-write');
    temporaryFile.write(text);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.moveSync(file);
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
};
