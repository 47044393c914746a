import { v4 as createUuid } from "uuid";
import { ATTACHMENT_DIRECTORY } from "@/constants/files";
import { startServices } from "@/services/startServices";
import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { openNodeConnection } from "../../dev/node/openNodeConnection";

export const TODAY = "2027-01-10";

const openConnections = [];

afterEach(async () => {
  for (const connection of openConnections.splice(0)) await connection.close();
});

/** Starts at local noon on TODAY, and advances 1 ms per reading so that timestamps differ. */
function createTestClock() {
  let time = new Date(`${TODAY}T12:00:00`).getTime();
  return {
    getNow: () => new Date(time++),
    setNow(localDateTime) {
      time = new Date(localDateTime).getTime();
    },
  };
}

/** The database outlives `close`, so starting the services again on it is a relaunch. */
export async function createTestPlatform(overrides = {}) {
  const realConnection = await openNodeConnection();
  openConnections.push(realConnection);
  const connection = { ...realConnection, close: async () => {} };
  return createFakePlatform({
    connection,
    openConnection: async () => connection,
    clock: createTestClock(),
    ...overrides,
  });
}

/** Returns the real services on real SQLite, with the fake adapters and set-up helpers. */
export async function createTestServices(overrides) {
  const platform = await createTestPlatform(overrides);
  const services = await startServices(platform);
  const { fileSystem, imagePicker } = platform;

  async function createAttachment(kind = "photo") {
    const { uris } = await imagePicker.takePhoto();
    return { ...(await services.attachmentFileService.importImage(uris[0])), kind };
  }

  /** Saves an item with one image for each of `attachmentKinds`, and returns it as stored. */
  async function addItem({ attachmentKinds = [], ...fields } = {}) {
    const attachments = [];
    for (const kind of attachmentKinds) attachments.push(await createAttachment(kind));
    const { id } = await services.itemService.saveItem(buildItem({ attachments, ...fields }));
    return services.itemService.getItemById(id);
  }

  function listAttachmentFiles() {
    return fileSystem.listFileNames(fileSystem.getDocumentUri(ATTACHMENT_DIRECTORY));
  }

  return { ...platform, ...services, platform, createAttachment, addItem, listAttachmentFiles };
}

export function buildItem(fields = {}) {
  return { id: createUuid(), name: "Cordless drill", currency: "USD", ...fields };
}
