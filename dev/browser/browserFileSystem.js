import { del, entries, set } from "idb-keyval";
import { createFakeFileSystem } from "../fakes/fakeFileSystem";
import { drawProductPhoto } from "./sampleImages";

/**
 * Returns a Map of files whose changes are mirrored to IndexedDB, so that they survive a reload.
 */
export async function createPersistentFileMap() {
  const files = new Map(await entries());
  return Object.assign(files, {
    set(uri, bytes) {
      set(uri, bytes);
      return Map.prototype.set.call(files, uri, bytes);
    },
    delete(uri) {
      del(uri);
      return Map.prototype.delete.call(files, uri);
    },
  });
}

export function createBrowserFileSystem(files) {
  const fileSystem = createFakeFileSystem(files);
  const imageSources = new Map();
  return {
    ...fileSystem,
    /** A missing file gives an empty blob, which fails to load as a missing file does. */
    getImageSource(uri) {
      if (!imageSources.has(uri)) {
        imageSources.set(uri, { uri: URL.createObjectURL(new Blob([files.get(uri) ?? ""])) });
      }
      return imageSources.get(uri);
    },
    downloadFile: async (_url, uri) =>
      fileSystem.writeFile(uri, await drawProductPhoto("headphones")),
  };
}
