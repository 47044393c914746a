import { InvalidBackupError } from "@/errors/fileErrors";
import { createJsonScanner } from "./jsonScanner";

/** Reads the comma-separated members that follow an opening bracket. */
async function readMembers(scanner, closingBracket, readMember) {
  if (await scanner.acceptCharacter(closingBracket)) return;
  do {
    await readMember();
  } while (await scanner.acceptCharacter(","));
  await scanner.expectCharacter(closingBracket);
}

/**
 * Streams a JSON object. Each property is passed to `onProperty(key, value)`, except that an array
 * is passed empty and its elements follow one at a time, through `onElement(key, element)`.
 */
export async function readJsonObject(readChunk, { onProperty, onElement }) {
  const scanner = createJsonScanner(readChunk);
  if ((await scanner.peekCharacter()) === null) throw new InvalidBackupError("empty");
  if (!(await scanner.acceptCharacter("{"))) throw new InvalidBackupError("otherFormat");

  await readMembers(scanner, "}", async () => {
    const key = await scanner.readValue(1);
    if (typeof key !== "string") throw new InvalidBackupError("malformed");
    await scanner.expectCharacter(":");
    if (await scanner.acceptCharacter("[")) {
      onProperty(key, []);
      await readMembers(scanner, "]", async () => onElement(key, await scanner.readValue(2)));
    } else {
      onProperty(key, await scanner.readValue(1));
    }
  });

  if ((await scanner.peekCharacter()) !== null) throw new InvalidBackupError("malformed");
}
