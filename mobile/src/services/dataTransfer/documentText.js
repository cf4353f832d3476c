const CHUNK_BYTE_COUNT = 64 * 1024;
const PREFIX_BYTE_COUNT = 1024;

// TextDecoder removes a byte order mark, and joins a character that two chunks divide.

/** Resolves to the first characters of `document`, without leading whitespace. */
export async function readPrefix(document) {
  return new TextDecoder().decode(await document.readBytes(0, PREFIX_BYTE_COUNT)).trimStart();
}

/** Yields `{ text, fraction }`, where `fraction` is the part of `document` read so far. */
export async function* iterateTextChunks(document, decoder) {
  for (let offset = 0; offset < document.byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await document.readBytes(offset, CHUNK_BYTE_COUNT);
    const fraction = (offset + bytes.length) / document.byteCount;
    yield { text: decoder.decode(bytes, { stream: fraction < 1 }), fraction };
  }
}

/** Yields `{ line, isTerminated, fraction }` for each trimmed line that is not blank. */
export async function* iterateLines(document) {
  let partialLine = '';
  for await (const { text, fraction } of iterateTextChunks(document, new TextDecoder())) {
    const lines = text.split(/[\r\n]/);
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    for (const line of lines) {
      if (line.trim() !== '') yield { line: line.trim(), isTerminated: true, fraction };
    }
  }
  if (partialLine.trim() !== '')
    yield { line: partialLine.trim(), isTerminated: false, fraction: 1 };
}
