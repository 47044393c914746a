import { Directory, File, FileMode, Paths } from "expo-file-system";

/** Returns the file at `uri` after creating its parent directory. */
function prepareTarget(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Throws if the file exists. */
function createEmptyFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Every write creates its parent directory and refuses an existing target. */
export const fileSystem = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getImageSource: (uri) => ({ uri }),
  async listFileNames(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  readBase64: async (uri) => new File(uri).base64(),
  writeBase64: async (uri, base64) => createEmptyFile(uri).write(base64, { encoding: "base64" }),
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      readBytes: async (maxLength) => handle.readBytes(maxLength),
      close: async () => handle.close(),
    };
  },
  // `write` with `append` raises an uncatchable exception on iOS when the disk is full.
  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(prepareTarget(targetUri)),
  moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(prepareTarget(targetUri)),
  downloadFile: async (url, uri) => File.downloadFileAsync(url, prepareTarget(uri)),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
  getAvailableBytes: async () => Paths.availableDiskSpace,
};
