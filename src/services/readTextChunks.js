const CHUNK_BYTES = 512 * 1024;

/**
 * Calls `consumeChunks(readChunk)` with the file at `uri` open. `readChunk()` resolves to the next
 * UTF-8 text, without a byte-order mark, or to null at the end. `onBytesRead(byteCount)` is awaited
 * before each chunk, and bytes that are not UTF-8 throw `createEncodingError()`.
 */
export async function readTextChunks(
  { fileSystem, uri, onBytesRead, createEncodingError },
  consumeChunks,
) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const reader = await fileSystem.openReader(uri);
  let byteCount = 0;

  async function readChunk() {
    await onBytesRead(byteCount);
    const bytes = await reader.readBytes(CHUNK_BYTES);
    byteCount += bytes.length;
    const isAtEnd = bytes.length === 0;
    try {
      const text = decoder.decode(bytes, { stream: !isAtEnd });
      return isAtEnd ? null : text;
    } catch {
      throw createEncodingError({ isAtEnd });
    }
  }

  return consumeChunks(readChunk).finally(reader.close);
}
