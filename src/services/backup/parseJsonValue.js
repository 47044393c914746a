import { v4 as createUuid } from "uuid";
import { InvalidBackupError } from "@/errors/fileErrors";

/** From this length on, a string is an attachment's data, and is sliced out and not parsed. */
export const LONG_STRING_LENGTH = 64 * 1024;

/**
 * JSON.parse, except that the long string at `stringRange` (`[start, end]` of its content, or null)
 * is not copied when it has no escapes. Unlike JSON.parse, this accepts control characters there.
 */
export function parseJsonValue(text, stringRange) {
  const content = stringRange && text.slice(...stringRange);
  try {
    if (!content || content.includes("\\")) return JSON.parse(text);
    const placeholder = createUuid();
    const shortText = text.slice(0, stringRange[0]) + placeholder + text.slice(stringRange[1]);
    return JSON.parse(shortText, (_key, value) => (value === placeholder ? content : value));
  } catch {
    throw new InvalidBackupError("malformed");
  }
}
