import { MAX_NESTING_DEPTH, MAX_RECORD_LENGTH } from "@/constants/backup";
import { InvalidBackupError } from "@/errors/fileErrors";
import { LONG_STRING_LENGTH, parseJsonValue } from "./parseJsonValue";

const STRUCTURAL_CHARACTER = /["{}[\],:]/g;
const NON_WHITESPACE = /[^ \t\r\n]/g;

/** Finds where JSON values end in the text from `readChunk`, and leaves parsing to JSON.parse. */
export function createJsonScanner(readChunk) {
  let chunk = "";
  let position = 0;

  async function loadNextChunk() {
    const nextChunk = await readChunk();
    if (nextChunk === null) return false;
    position -= chunk.length;
    chunk = nextChunk;
    return true;
  }

  /** Moves to the next match of `pattern` in the chunk and returns it, or moves to the end. */
  function seekPattern(pattern) {
    pattern.lastIndex = position;
    const match = pattern.exec(chunk);
    position = match ? match.index : chunk.length;
    return match?.[0];
  }

  /** Moves past the next quote, or to the end of the chunk. Returns whether the string closed. */
  function skipStringContent() {
    const quoteIndex = chunk.indexOf('"', position);
    const endIndex = quoteIndex === -1 ? chunk.length : quoteIndex;
    let backslashIndex = endIndex;
    while (backslashIndex > position && chunk[backslashIndex - 1] === "\\") backslashIndex -= 1;
    const isEscaped = (endIndex - backslashIndex) % 2 === 1;
    // An escape at the end of the chunk also skips the first character of the next chunk.
    position = quoteIndex !== -1 || isEscaped ? endIndex + 1 : endIndex;
    return quoteIndex !== -1 && !isEscaped;
  }

  function closeString(state, endIndex) {
    const { stringStart } = state;
    if (endIndex - stringStart >= LONG_STRING_LENGTH)
      state.longStringRange = [stringStart, endIndex];
    state.stringStart = null;
  }

  /**
   * Scans the rest of the chunk, and returns true at the delimiter that follows the value.
   * `textOffset` converts an index in the chunk to one in the value's text.
   */
  function scanChunk(state, textOffset) {
    while (position < chunk.length) {
      if (state.stringStart !== null) {
        if (skipStringContent()) closeString(state, textOffset + position - 1);
        continue;
      }
      const character = seekPattern(STRUCTURAL_CHARACTER);
      if (character === undefined) break;
      if (character === '"') state.stringStart = textOffset + position + 1;
      else if (character === "{" || character === "[") state.depth += 1;
      else if (state.depth === state.outerDepth) return true;
      else if (character === "}" || character === "]") state.depth -= 1;
      if (state.depth > MAX_NESTING_DEPTH) throw new InvalidBackupError("nestingTooDeep");
      position += 1;
    }
    return false;
  }

  /** Reads one value that is enclosed by `outerDepth` objects and arrays. */
  async function readValue(outerDepth) {
    const state = { outerDepth, depth: outerDepth, stringStart: null, longStringRange: null };
    let text = "";
    let startIndex = position;
    for (;;) {
      const isComplete = scanChunk(state, text.length - startIndex);
      text += chunk.slice(startIndex, position);
      if (text.length > MAX_RECORD_LENGTH) throw new InvalidBackupError("recordTooLarge");
      if (isComplete) return parseJsonValue(text, state.longStringRange);
      if (!(await loadNextChunk())) throw new InvalidBackupError("truncated");
      startIndex = 0;
    }
  }

  /** Returns the next character that is not whitespace, or null at the end of the text. */
  async function peekCharacter() {
    do {
      const character = seekPattern(NON_WHITESPACE);
      if (character !== undefined) return character;
    } while (await loadNextChunk());
    return null;
  }

  /** Consumes `character` if it is next, and returns whether it was. */
  async function acceptCharacter(character) {
    const isNext = (await peekCharacter()) === character;
    if (isNext) position += 1;
    return isNext;
  }

  async function expectCharacter(character) {
    if (await acceptCharacter(character)) return;
    throw new InvalidBackupError((await peekCharacter()) === null ? "truncated" : "malformed");
  }

  return { readValue, peekCharacter, acceptCharacter, expectCharacter };
}
