import fs from "node:fs";
import path from "node:path";

function createParentDirectory(filePath) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
}

/** The file system adapter on a real directory. Its URIs are absolute paths. */
export function createNodeFileSystem(rootDirectory) {
  return {
    getDocumentUri: (relativePath) => path.join(rootDirectory, "documents", relativePath),
    getCacheUri: (relativePath) => path.join(rootDirectory, "cache", relativePath),
    listFileNames: async (uri) => (fs.existsSync(uri) ? fs.readdirSync(uri) : []),
    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? null,
    readBase64: async (uri) => fs.readFileSync(uri, "base64"),
    async writeBase64(uri, base64) {
      createParentDirectory(uri);
      fs.writeFileSync(uri, base64, { encoding: "base64", flag: "wx" });
    },
    async openReader(uri) {
      const descriptor = fs.openSync(uri, "r");
      return {
        async readBytes(maxLength) {
          const bytes = Buffer.allocUnsafe(maxLength);
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(uri) {
      createParentDirectory(uri);
      const descriptor = fs.openSync(uri, "wx");
      return {
        writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async copyFile(sourceUri, targetUri) {
      createParentDirectory(targetUri);
      fs.copyFileSync(sourceUri, targetUri, fs.constants.COPYFILE_EXCL);
    },
    async moveFile(sourceUri, targetUri) {
      createParentDirectory(targetUri);
      fs.renameSync(sourceUri, targetUri);
    },
    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    deleteDirectory: async (uri) => fs.rmSync(uri, { force: true, recursive: true }),
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
