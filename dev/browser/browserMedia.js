import { getDownscaleSize } from "@/utils/imageSize";
import { writeCacheFile } from "../fakes/fakeMedia";
import { createSampleImage, drawJpeg } from "./sampleImages";

/** Resolves to the chosen files, or to none when the dialog is cancelled. */
function chooseFiles(attributes) {
  const input = Object.assign(document.createElement("input"), { type: "file", ...attributes });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/**
 * The preview cannot print, so a report's "PDF" holds its HTML and is saved under that extension.
 */
function downloadBytes(bytes, fileName) {
  const isHtml = new TextDecoder().decode(bytes.subarray(0, 9)) === "<!doctype";
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(new Blob([bytes])),
    download: isHtml ? fileName.replace(/\.pdf$/, ".html") : fileName,
  }).click();
}

/** Pickers that use the browser's file dialog, and sharing that downloads. */
export function createBrowserMedia(fileSystem) {
  const cacheFile = async (file) =>
    writeCacheFile(fileSystem, "picked", new Uint8Array(await file.arrayBuffer()));
  const downloadFile = async (uri) =>
    downloadBytes(fileSystem.readFile(uri), uri.split("/").at(-1));

  return {
    imagePicker: {
      async takePhoto() {
        const uri = await createSampleImage(fileSystem, { kind: "photo", picture: "headphones" });
        return { status: "picked", uris: [uri] };
      },
      async pickFromLibrary() {
        const files = await chooseFiles({ accept: "image/*", multiple: true });
        return {
          status: files.length > 0 ? "picked" : "cancelled",
          uris: await Promise.all(files.map(cacheFile)),
        };
      },
      takePendingUris: async () => [],
    },
    imageProcessor: {
      async createJpeg(sourceUri, { maxDimension, quality }) {
        const bitmap = await createImageBitmap(new Blob([fileSystem.readFile(sourceUri)]));
        const { width, height } = getDownscaleSize(bitmap, maxDimension) ?? bitmap;
        const bytes = await drawJpeg({ width, height, quality }, (context) =>
          context.drawImage(bitmap, 0, 0, width, height),
        );
        return { uri: writeCacheFile(fileSystem, "image.jpg", bytes), width, height };
      },
    },
    documentPicker: {
      async pickFile(mimeType) {
        const [file] = await chooseFiles({ accept: mimeType });
        return file ? { uri: await cacheFile(file), name: file.name } : null;
      },
    },
    sharing: { shareFile: downloadFile, openFile: downloadFile },
  };
}
