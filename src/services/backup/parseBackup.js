import { BACKUP_FORMAT, BACKUP_VERSION } from "@/constants/backup";
import { InvalidBackupError } from "@/errors/fileErrors";
import { attachmentSchema } from "@/validation/attachmentSchema";
import { categorySchema } from "@/validation/categorySchema";
import { timestampSchema } from "@/validation/commonSchemas";
import { itemSchema } from "@/validation/itemSchema";
import { readJsonObject } from "./readJsonObject";

const RECORD_SCHEMAS = new Map([
  ["categories", categorySchema],
  ["items", itemSchema],
  ["attachments", attachmentSchema],
]);

const BASE64_SLICE_LENGTH = 16 * 1024;

/** atob is native, and faster than a pattern. Slices keep its discarded output small. */
function isValidBase64(text) {
  const paddingLength = text.endsWith("==") ? 2 : Number(text.endsWith("="));
  let byteCount = 0;
  try {
    for (let index = 0; index < text.length; index += BASE64_SLICE_LENGTH) {
      byteCount += atob(text.slice(index, index + BASE64_SLICE_LENGTH)).length;
    }
  } catch {
    return false;
  }
  return text.length % 4 === 0 && byteCount === (text.length * 3) / 4 - paddingLength;
}

/** expo-file-system's decoders skip invalid characters silently. Some encoders wrap their lines. */
function parseBase64(value, position) {
  if (typeof value === "string") {
    if (isValidBase64(value)) return value;
    const unwrappedText = value.replace(/[\r\n]/g, "");
    if (isValidBase64(unwrappedText)) return unwrappedText;
  }
  throw new InvalidBackupError("invalidBase64", { position });
}

function parseRecord(section, element, recordsById) {
  const position = recordsById.size + 1;
  const { data: record, error } = RECORD_SCHEMAS.get(section).safeParse(element);
  if (error) {
    const field = error.issues[0].path[0] ?? "id";
    throw new InvalidBackupError("invalidRecord", { section, position, field });
  }
  if (recordsById.has(record.id)) throw new InvalidBackupError("repeatedId", { section, position });
  return record;
}

/** Until `isComplete`, a property that has not been read yet passes. */
function assertSupportedFormat(properties, { isComplete }) {
  const hasFormat = properties.has("format");
  const version = properties.get("version");
  if ((hasFormat || isComplete) && properties.get("format") !== BACKUP_FORMAT) {
    throw new InvalidBackupError("otherFormat");
  }
  if (hasFormat && version > BACKUP_VERSION) throw new InvalidBackupError("newerVersion");
  if (isComplete && version !== BACKUP_VERSION) {
    throw new InvalidBackupError("invalidSection", { section: "version" });
  }
}

function buildBackup(properties, records) {
  const exportedAt = timestampSchema.safeParse(properties.get("exportedAt")).data;
  const section = exportedAt
    ? [...RECORD_SCHEMAS.keys()].find((name) => !Array.isArray(properties.get(name)))
    : "exportedAt";
  if (section) throw new InvalidBackupError("invalidSection", { section });

  const attachments = [...records.attachments.values()];
  const orphanIndex = attachments.findIndex(({ itemId }) => !records.items.has(itemId));
  if (orphanIndex !== -1)
    throw new InvalidBackupError("missingItem", { position: orphanIndex + 1 });

  return {
    exportedAt,
    settings: properties.get("settings") ?? {},
    categories: [...records.categories.values()],
    items: [...records.items.values()],
    attachments,
  };
}

/**
 * Validates a whole backup in one pass. Each attachment's data goes to
 * `storeAttachment(attachment, base64)`, which returns its new `filePath`, and is not retained.
 */
export async function parseBackup(readChunk, storeAttachment) {
  const properties = new Map();
  const records = { categories: new Map(), items: new Map(), attachments: new Map() };
  let recordError = null;

  function onProperty(key, value) {
    if (properties.has(key) && RECORD_SCHEMAS.has(key)) {
      throw new InvalidBackupError("invalidSection", { section: key });
    }
    properties.set(key, value);
    assertSupportedFormat(properties, { isComplete: false });
  }

  async function addRecord(section, element) {
    const record = parseRecord(section, element, records[section]);
    if (section === "attachments") {
      const base64 = parseBase64(element.dataBase64, records.attachments.size + 1);
      record.filePath = await storeAttachment(record, base64);
    }
    records[section].set(record.id, record);
  }

  async function onElement(section, element) {
    if (!RECORD_SCHEMAS.has(section) || recordError) return;
    try {
      await addRecord(section, element);
    } catch (error) {
      // `format` and `version` may come last, and would explain the invalid record better.
      const isFormatKnown = properties.has("format") && properties.has("version");
      if (isFormatKnown || !(error instanceof InvalidBackupError)) throw error;
      recordError = error;
    }
  }

  await readJsonObject(readChunk, { onProperty, onElement });
  assertSupportedFormat(properties, { isComplete: true });
  if (recordError) throw recordError;
  return buildBackup(properties, records);
}
