import * as attachmentRepository from "@/repositories/attachmentRepository";
import * as categoryRepository from "@/repositories/categoryRepository";
import * as itemRepository from "@/repositories/itemRepository";

/**
 * Every row, with each attachment's bytes in place of its generated path. Throws on a lost file.
 */
export async function snapshotCollection({ connection, fileSystem }) {
  const itemIds = (await itemRepository.listItemIds(connection)).sort();
  const attachments = await attachmentRepository.listAllAttachments(connection);
  return {
    categories: await categoryRepository.listCategories(connection),
    items: await itemRepository.getItemsByIds(connection, itemIds),
    attachments: attachments.map(({ filePath, ...attachment }) => ({
      ...attachment,
      content: Buffer.from(fileSystem.readFile(fileSystem.getDocumentUri(filePath))).toString(
        "hex",
      ),
    })),
  };
}
