import { splitIntoBatches } from "./array";

const GROUP_SIZE = 4;

const LETTER_WORDS = `Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike
  November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu`.split(
  /\s+/,
);
const DIGIT_WORDS = "zero one two three four five six seven eight nine".split(" ");

const SPELLING_WORDS = new Map([
  ...LETTER_WORDS.map((word) => [word[0], word]),
  ...LETTER_WORDS.map((word) => [word[0].toLowerCase(), `small ${word}`]),
  ...DIGIT_WORDS.map((word, digit) => [String(digit), word]),
  ["-", "dash"],
  ["/", "slash"],
  [".", "dot"],
  [",", "comma"],
  [":", "colon"],
  ["_", "underscore"],
  ["#", "hash"],
  ["+", "plus"],
  ["*", "star"],
  [" ", "space"],
]);

/** Returns groups of `{ character, word }`. A character without a spelling word has `word` "". */
export function spellSerial(serial) {
  const entries = [...serial].map((character) => ({
    character,
    word: SPELLING_WORDS.get(character) ?? "",
  }));
  return splitIntoBatches(entries, GROUP_SIZE);
}
