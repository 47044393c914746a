// Fakes for the adapters that pass files in and out of the app.
import { v4 as createUuid } from "uuid";

function toBytes(content) {
  return typeof content === "string" ? new TextEncoder().encode(content) : content;
}

/** Writes a new file to the cache directory, as the native pickers and converters do. */
export function writeCacheFile(fileSystem, fileName, content) {
  const uri = fileSystem.getCacheUri(`${createUuid()}-${fileName}`);
  fileSystem.writeFile(uri, toBytes(content));
  return uri;
}

/** Each pick returns distinct bytes, unless `setNextStatus` makes it fail. */
export function createFakeImagePicker(fileSystem) {
  let nextStatus = "picked";
  let libraryImageCount = 1;
  let pendingUris = [];

  const createImage = () => writeCacheFile(fileSystem, "image.jpg", `image ${createUuid()}`);
  const pickImages = (imageCount) => ({
    status: nextStatus,
    uris: nextStatus === "picked" ? Array.from({ length: imageCount }, createImage) : [],
  });

  return {
    takePhoto: async () => pickImages(1),
    pickFromLibrary: async (maxCount) => pickImages(Math.min(libraryImageCount, maxCount)),
    takePendingUris: async () => pendingUris.splice(0),

    // Controls that the real adapter does not have.
    setNextStatus(status) {
      nextStatus = status;
    },
    setLibraryImageCount(imageCount) {
      libraryImageCount = imageCount;
    },
    addPendingPhoto() {
      pendingUris = [createImage()];
    },
  };
}

/** Treats every input as a 4:3 image of `maxDimension`, and keeps its bytes. */
export function createFakeImageProcessor(fileSystem) {
  return {
    async createJpeg(sourceUri, { maxDimension }) {
      const uri = fileSystem.getCacheUri(`${createUuid()}.jpg`);
      await fileSystem.copyFile(sourceUri, uri);
      return { uri, width: maxDimension, height: Math.round(maxDimension * 0.75) };
    },
  };
}

export function createFakeDocumentPicker(fileSystem) {
  let nextFile = null;
  return {
    async pickFile() {
      if (!nextFile) return null;
      const { name, content } = nextFile;
      return { uri: writeCacheFile(fileSystem, name, content), name };
    },

    // A control that the real adapter does not have. `content` is a string or bytes.
    setNextFile(name, content) {
      nextFile = { name, content };
    },
  };
}

export function createFakeSharing(fileSystem) {
  const sharedFiles = [];
  const openedFiles = [];

  async function describeFile(uri, mimeType) {
    if ((await fileSystem.getFileSize(uri)) === null) throw new Error(`No file at uri ${uri}`);
    return { uri, mimeType, name: uri.split("/").at(-1) };
  }

  return {
    shareFile: async (uri, mimeType) => void sharedFiles.push(await describeFile(uri, mimeType)),
    openFile: async (uri, mimeType) => void openedFiles.push(await describeFile(uri, mimeType)),

    // Records that the real adapter does not have.
    sharedFiles,
    openedFiles,
  };
}

/** The resulting file holds the HTML in place of a PDF. */
export function createFakePrinting(fileSystem) {
  return {
    async printToPdf({ html }) {
      const uri = fileSystem.getCacheUri(`${createUuid()}.pdf`);
      const writer = await fileSystem.openWriter(uri);
      await writer.writeBytes(toBytes(html)).finally(writer.close);
      return uri;
    },
  };
}
