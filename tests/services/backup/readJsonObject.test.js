import * as fc from "fast-check";
import { InvalidBackupError } from "@/errors/fileErrors";
import { readJsonObject } from "@/services/backup/readJsonObject";

const RUN_OPTIONS = { seed: 1, numRuns: 300 };

const textArbitrary = fc.string({ unit: fc.constantFrom(...'"\\{}[],: \nae😀') });
const objectArbitrary = fc.dictionary(
  textArbitrary,
  fc.jsonValue({ maxDepth: 4, stringUnit: fc.constantFrom(...'"\\]},a') }),
);
const whitespaceArbitrary = fc.string({
  unit: fc.constantFrom(" ", "\t", "\r", "\n"),
  maxLength: 3,
});
const jsonArbitrary = fc
  .tuple(objectArbitrary, whitespaceArbitrary)
  .map(
    ([object, gap]) => gap + JSON.stringify(object, null, gap).replaceAll("\n", `${gap}\n`) + gap,
  );
const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });

async function parseInChunks(text, chunkSizes = [1 << 20]) {
  let offset = 0;
  let chunkIndex = 0;
  async function readChunk() {
    if (offset >= text.length) return null;
    const chunkSize = chunkSizes[chunkIndex++ % chunkSizes.length];
    offset += chunkSize;
    return text.slice(offset - chunkSize, offset);
  }
  const properties = new Map();
  await readJsonObject(readChunk, {
    onProperty: (key, value) => properties.set(key, value),
    onElement: (key, element) => properties.get(key).push(element),
  });
  return Object.fromEntries(properties);
}

async function expectAgreement(text, chunkSizes) {
  let expectedObject;
  try {
    expectedObject = JSON.parse(text);
  } catch {
    expectedObject = null;
  }
  if (expectedObject && text.trim().startsWith("{"))
    expect(await parseInChunks(text, chunkSizes)).toEqual(expectedObject);
  else await expect(parseInChunks(text, chunkSizes)).rejects.toThrow(InvalidBackupError);
}

test("agrees with JSON.parse for any whitespace and chunk boundary", async () => {
  await fc.assert(
    fc.asyncProperty(jsonArbitrary, chunkSizesArbitrary, expectAgreement),
    RUN_OPTIONS,
  );
});

test("agrees with JSON.parse for any truncation", async () => {
  await fc.assert(
    fc.asyncProperty(jsonArbitrary, fc.nat(), chunkSizesArbitrary, (text, length, chunkSizes) =>
      expectAgreement(text.slice(0, length % text.length), chunkSizes),
    ),
    RUN_OPTIONS,
  );
});

test("agrees with JSON.parse when one character is replaced", async () => {
  const replacementArbitrary = fc.constantFrom("", ...'"\\{}[],: 1');
  await fc.assert(
    fc.asyncProperty(
      jsonArbitrary,
      fc.nat(),
      replacementArbitrary,
      chunkSizesArbitrary,
      (text, number, replacement, chunkSizes) => {
        const index = number % text.length;
        return expectAgreement(
          text.slice(0, index) + replacement + text.slice(index + 1),
          chunkSizes,
        );
      },
    ),
    { ...RUN_OPTIONS, numRuns: 1000 },
  );
});

test("agrees with JSON.parse for long strings, with and without escapes", async () => {
  const longTextArbitrary = fc
    .tuple(textArbitrary, fc.constantFrom("", "A".repeat(70_000)))
    .map((parts) => parts.join(""));
  const recordsArbitrary = fc.array(
    fc.record({ first: longTextArbitrary, second: longTextArbitrary }),
    { maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      longTextArbitrary,
      fc.integer({ min: 1000, max: 90_000 }),
      (records, text, chunkSize) => expectAgreement(JSON.stringify({ records, text }), [chunkSize]),
    ),
    RUN_OPTIONS,
  );
});

test("accepts 32 levels of nesting and refuses 33", async () => {
  const buildNestedJson = (depth) => `{"a":${"[".repeat(depth - 1)}${"]".repeat(depth - 1)}}`;

  expect(await parseInChunks(buildNestedJson(32))).toEqual(JSON.parse(buildNestedJson(32)));
  await expect(parseInChunks(buildNestedJson(33))).rejects.toMatchObject({
    reason: "nestingTooDeep",
  });
});

test("stops reading an endless record at 64 MB", async () => {
  const megabyte = "a".repeat(1024 * 1024);
  const readChunk = jest.fn(async () => megabyte).mockResolvedValueOnce('{"a":"');

  await expect(readJsonObject(readChunk, {})).rejects.toMatchObject({ reason: "recordTooLarge" });

  expect(readChunk).toHaveBeenCalledTimes(65);
});
