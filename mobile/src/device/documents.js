import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const getOutputDirectory = () => new Directory(Paths.cache, 'SharedDocuments');
// The directory that expo-document-picker copies to.
const getPickerDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

function readFileBytes(file, offset, byteCount) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Files that leave through the share sheet or arrive through the document picker. */
export const documents = {
  /** Creates an empty file in the cache. */
  async createDocument(name, mimeType) {
    const file = new File(getOutputDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendText: async (text) => file.write(text, { append: true }),
      /** Resolves when the sheet closes. Neither platform reports whether the file was saved. */
      openShareSheet: () => shareAsync(file.uri, { mimeType }),
    };
  },

  /** Resolves to a copy of the chosen file in the cache, or to null when the user cancels. */
  async pickDocument() {
    // iOS has already made a copy in the temporary directory. Moving it leaves none behind there.
    const isCopiedBySystem = Platform.OS === 'ios';
    const result = await getDocumentAsync({ copyToCacheDirectory: !isCopiedBySystem });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    if (isCopiedBySystem) {
      getPickerDirectory().create({ idempotent: true });
      await file.move(getPickerDirectory(), { overwrite: true });
    }
    return {
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readFileBytes(file, offset, byteCount),
    };
  },

  async removeCachedDocuments() {
    for (const directory of [getOutputDirectory(), getPickerDirectory()]) {
      if (directory.exists) directory.delete();
    }
  },
};
