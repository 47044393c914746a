import { fromByteArray, toByteArray } from "base64-js";

const DEFAULT_CAPACITY_BYTES = 8 * 1024 ** 3;

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * An in-memory file system over `files`, a Map from URI to bytes. Like the device's, it refuses an
 * existing target, leaves a partial file after a failed write, and can run out of space.
 */
export function createFakeFileSystem(files = new Map()) {
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const getUsedBytes = () => [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  const listUris = (directoryUri) =>
    [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));

  function assertCapacity(byteCount) {
    if (getUsedBytes() + byteCount > capacityBytes) {
      throw new Error("write failed: ENOSPC (No space left on device)");
    }
  }

  function createEmptyFile(uri) {
    if (files.has(uri)) throw new Error(`File already exists: ${uri}`);
    files.set(uri, new Uint8Array());
  }

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`File does not exist: ${uri}`);
    return files.get(uri);
  }

  function writeFile(uri, bytes) {
    createEmptyFile(uri);
    assertCapacity(bytes.length);
    files.set(uri, bytes);
  }

  return {
    getDocumentUri: (relativePath) => `file:///documents/${relativePath}`,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getImageSource: (uri) => ({ uri }),
    listFileNames: async (uri) => listUris(uri).map((fileUri) => fileUri.slice(uri.length + 1)),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    readBase64: async (uri) => fromByteArray(readFile(uri)),
    writeBase64: async (uri, base64) => writeFile(uri, toByteArray(base64)),
    async openReader(uri) {
      const bytes = readFile(uri);
      let offset = 0;
      return {
        async readBytes(maxLength) {
          offset += maxLength;
          return bytes.slice(offset - maxLength, offset);
        },
        close: async () => {},
      };
    },
    async openWriter(uri) {
      createEmptyFile(uri);
      const chunks = [];
      let byteCount = 0;
      return {
        async writeBytes(bytes) {
          assertCapacity(byteCount + bytes.length);
          byteCount += bytes.length;
          chunks.push(bytes.slice());
        },
        close: async () => void files.set(uri, concatenateBytes(chunks)),
      };
    },
    copyFile: async (sourceUri, targetUri) => writeFile(targetUri, readFile(sourceUri)),
    async moveFile(sourceUri, targetUri) {
      const bytes = readFile(sourceUri);
      createEmptyFile(targetUri);
      files.set(targetUri, bytes);
      files.delete(sourceUri);
    },
    downloadFile: async (url, uri) => writeFile(uri, new TextEncoder().encode(`image of ${url}`)),
    deleteFile: async (uri) => void files.delete(uri),
    deleteDirectory: async (uri) => listUris(uri).forEach((fileUri) => files.delete(fileUri)),
    getAvailableBytes: async () => capacityBytes - getUsedBytes(),

    // Controls that the real adapter does not have.
    files,
    readFile,
    writeFile,
    setAvailableBytes(byteCount) {
      capacityBytes = getUsedBytes() + byteCount;
    },
  };
}
