import { v4 as createUuid } from "uuid";
import { ATTACHMENT_DIRECTORY, JPEG_MIME_TYPE, PDF_MIME_TYPE } from "@/constants/files";
import { JPEG_QUALITY, MAX_IMAGE_DIMENSION, MAX_PDF_BYTES } from "@/constants/limits";
import { InvalidPdfError, MissingAttachmentError, PdfTooLargeError } from "@/errors/appErrors";
import * as attachmentRepository from "@/repositories/attachmentRepository";
import { getFilePaths } from "@/utils/attachments";
import { truncateText } from "@/utils/text";

// PDF readers accept the "%PDF-" signature anywhere in the first kilobyte.
const PDF_HEADER_BYTES = 1024;

const FILE_EXTENSIONS = { [JPEG_MIME_TYPE]: "jpg", [PDF_MIME_TYPE]: "pdf" };

export function createAttachmentFilePath(mimeType) {
  return `${ATTACHMENT_DIRECTORY}/${createUuid()}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Owns the files in the attachment directory. An import returns an attachment with no row yet. */
export function createAttachmentFileService(dependencies) {
  const { database, fileSystem, imageProcessor, sharing, clock, storageService } = dependencies;

  async function getExistingUri(filePath) {
    const uri = fileSystem.getDocumentUri(filePath);
    if (await fileSystem.getFileSize(uri)) return uri;
    throw new MissingAttachmentError(`No file at filePath ${filePath}`);
  }

  async function storeFile(sourceUri, metadata) {
    const filePath = createAttachmentFilePath(metadata.mimeType);
    const targetUri = fileSystem.getDocumentUri(filePath);
    await storageService.runFileTask(targetUri, () => fileSystem.copyFile(sourceUri, targetUri));
    return { ...metadata, id: createUuid(), filePath, createdAt: clock.getNow().toISOString() };
  }

  /** Consumes `sourceUri`, which is the picker's copy in the cache directory. */
  async function importImage(sourceUri) {
    const options = { maxDimension: MAX_IMAGE_DIMENSION, quality: JPEG_QUALITY };
    const { uri, width, height } = await storageService.runFileTask(sourceUri, () =>
      imageProcessor.createJpeg(sourceUri, options),
    );
    await storageService.discardFile(sourceUri);
    const metadata = { kind: "photo", mimeType: JPEG_MIME_TYPE, fileName: null, width, height };
    return storeFile(uri, metadata).finally(() => storageService.discardFile(uri));
  }

  async function importImageFromUrl(url) {
    const uri = storageService.createTemporaryUri("download.jpg");
    await storageService.runFileTask(uri, () => fileSystem.downloadFile(url, uri));
    return importImage(uri);
  }

  async function assertValidPdf(uri) {
    const byteCount = await fileSystem.getFileSize(uri);
    if (byteCount > MAX_PDF_BYTES) {
      throw new PdfTooLargeError(`PDF byteCount ${byteCount} exceeds ${MAX_PDF_BYTES}`);
    }
    const reader = await fileSystem.openReader(uri);
    const header = await reader.readBytes(PDF_HEADER_BYTES).finally(reader.close);
    if (!new TextDecoder().decode(header).includes("%PDF-")) {
      throw new InvalidPdfError(`No PDF signature in the first ${PDF_HEADER_BYTES} bytes`);
    }
  }

  /** Consumes `uri`, which is the picker's copy in the cache directory. */
  async function importPdf({ uri, name }) {
    try {
      await assertValidPdf(uri);
      const metadata = { kind: "receipt", mimeType: PDF_MIME_TYPE, width: 0, height: 0 };
      return await storeFile(uri, { ...metadata, fileName: name });
    } finally {
      await storageService.discardFile(uri);
    }
  }

  async function copyAttachments(attachments) {
    const copies = [];
    try {
      for (const { filePath, kind, mimeType, fileName, width, height } of attachments) {
        const metadata = { kind, mimeType, fileName, width, height };
        copies.push(await storeFile(await getExistingUri(filePath), metadata));
      }
      return copies;
    } catch (error) {
      await deleteFiles(getFilePaths(copies));
      throw error;
    }
  }

  /** Gives the file a readable name, which the receiving app shows. */
  async function createNamedCopy(attachment) {
    const baseName = truncateText(
      attachment.fileName?.replace(/\.pdf$/i, "") || attachment.kind,
      60,
    );
    const extension = FILE_EXTENSIONS[attachment.mimeType];
    const uri = storageService.createTemporaryUri(`${baseName}.${extension}`);
    const sourceUri = await getExistingUri(attachment.filePath);
    await storageService.runFileTask(uri, () => fileSystem.copyFile(sourceUri, uri));
    return uri;
  }

  async function shareAttachment(attachment) {
    await sharing.shareFile(await createNamedCopy(attachment), attachment.mimeType);
  }

  async function openAttachment(attachment) {
    await sharing.openFile(await createNamedCopy(attachment), attachment.mimeType);
  }

  /** Never rejects: the next launch removes a file that could not be deleted. */
  async function deleteFiles(filePaths) {
    for (const filePath of filePaths) {
      await storageService.discardFile(fileSystem.getDocumentUri(filePath));
    }
  }

  async function deleteUnreferencedFiles(filePaths) {
    const unreferencedFilePaths = await database.runRead((connection) =>
      attachmentRepository.filterUnreferencedFilePaths(connection, filePaths),
    );
    await deleteFiles(unreferencedFilePaths);
  }

  /** Deletes the files that neither a row nor `draftFilePaths` refers to. */
  async function deleteOrphanedFiles(draftFilePaths) {
    const directoryUri = fileSystem.getDocumentUri(ATTACHMENT_DIRECTORY);
    const filePaths = (await fileSystem.listFileNames(directoryUri))
      .map((fileName) => `${ATTACHMENT_DIRECTORY}/${fileName}`)
      .filter((filePath) => !draftFilePaths.includes(filePath));
    await deleteUnreferencedFiles(filePaths);
  }

  return {
    importImage,
    importImageFromUrl,
    importPdf,
    copyAttachments,
    shareAttachment,
    openAttachment,
    deleteFiles,
    deleteUnreferencedFiles,
    deleteOrphanedFiles,
  };
}
