import { v4 as createUuid } from "uuid";
import { FREE_SPACE_MARGIN_BYTES } from "@/constants/limits";
import { AppError, StorageFullError } from "@/errors/appErrors";

const TEMPORARY_DIRECTORY = "temporary";

/** Free space, and the files in the cache directory that last at most until the next launch. */
export function createStorageService({ fileSystem, documentPicker }) {
  async function assertFreeSpace(requiredBytes) {
    const availableBytes = await fileSystem.getAvailableBytes();
    if (availableBytes < requiredBytes + FREE_SPACE_MARGIN_BYTES) {
      throw new StorageFullError(
        `Insufficient space: requiredBytes=${requiredBytes}, availableBytes=${availableBytes}`,
      );
    }
  }

  /** Never rejects: a file that stays behind does not change the outcome of its operation. */
  async function discardFile(uri) {
    await fileSystem.deleteFile(uri).catch(() => {});
  }

  /** Runs `task`, which writes a file. If it fails, the file at `uri` is removed. */
  async function runFileTask(uri, task) {
    try {
      return await task();
    } catch (error) {
      try {
        // iOS localizes its disk-full message, so the free space identifies that cause.
        if (!(error instanceof AppError)) await assertFreeSpace(0);
        throw error;
      } finally {
        await discardFile(uri);
      }
    }
  }

  /**
   * Returns an unused URI that ends in `fileName`. A file that was shared stays there until the
   * next launch, because the receiving app may read it after the share sheet has closed.
   */
  function createTemporaryUri(fileName) {
    const safeFileName = fileName.replace(/[\s\\/:*?"<>|%#^[\]]+/g, " ").replace(/^[. ]+/, "");
    return fileSystem.getCacheUri(`${TEMPORARY_DIRECTORY}/${createUuid()}/${safeFileName}`);
  }

  /** Writes the text that `writeContent(writeText)` supplies to a new temporary file, as UTF-8. */
  async function createTextFile(fileName, writeContent) {
    const uri = createTemporaryUri(fileName);
    const encoder = new TextEncoder();
    await runFileTask(uri, async () => {
      const writer = await fileSystem.openWriter(uri);
      await writeContent((text) => writer.writeBytes(encoder.encode(text))).finally(writer.close);
    });
    return uri;
  }

  async function moveToTemporaryFile(sourceUri, fileName) {
    const uri = createTemporaryUri(fileName);
    await runFileTask(sourceUri, () => fileSystem.moveFile(sourceUri, uri));
    return uri;
  }

  /** Returns `{ uri, name }` of a temporary copy of the file that the owner picks, or null. */
  async function pickFile(mimeType) {
    const file = await documentPicker.pickFile(mimeType);
    return file && { name: file.name, uri: await moveToTemporaryFile(file.uri, "picked") };
  }

  function deleteTemporaryFiles() {
    return fileSystem.deleteDirectory(fileSystem.getCacheUri(TEMPORARY_DIRECTORY));
  }

  return {
    assertFreeSpace,
    discardFile,
    runFileTask,
    createTemporaryUri,
    createTextFile,
    moveToTemporaryFile,
    pickFile,
    deleteTemporaryFiles,
  };
}
