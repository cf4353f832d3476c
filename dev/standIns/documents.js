/**
 * The share sheet records `{ name, mimeType, text }` in `sharedDocuments`. The picker returns
 * `pickerContent` (a string, bytes, or null to cancel), which sharing sets to the shared text.
 */
export function createDocuments() {
  const documents = {
    cachedNames: new Set(),
    sharedDocuments: [],
    pickerContent: null,

    async createDocument(name, mimeType) {
      let text = '';
      documents.cachedNames.add(name);
      return {
        async appendText(addedText) {
          text += addedText;
        },
        async openShareSheet() {
          documents.sharedDocuments.push({ name, mimeType, text });
          documents.pickerContent = text;
        },
      };
    },

    async pickDocument() {
      const content = documents.pickerContent;
      if (content === null) return null;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      documents.cachedNames.add('picked');
      return {
        byteCount: bytes.length,
        readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
      };
    },

    async removeCachedDocuments() {
      documents.cachedNames.clear();
    },
  };
  return documents;
}
