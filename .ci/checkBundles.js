// Fails when an export of the production entry holds development code or an unused font.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const DEVELOPMENT_SOURCE =
  /^\/?(dev|tests|e2e|benchmarks)\/|node_modules\/(nameplate-dev|@faker-js|@lobehub|node-sqlite3-wasm)\//;
const EXPECTED_FONTS = [
  "Inter_400Regular",
  "Inter_500Medium",
  "Inter_600SemiBold",
  "Inter_700Bold",
  "JetBrainsMono_500Medium",
  "MaterialCommunityIcons",
];

const outputDirectory = process.argv[2];
const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), "utf8"));

const { fileMetadata } = readJson("metadata.json");
for (const platformName of ["ios", "android"]) {
  const { sources } = readJson(`${fileMetadata[platformName].bundle}.map`);
  assert.ok(
    sources.includes("/src/App.jsx"),
    `The ${platformName} source map does not list /src/App.jsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}

const fonts = Object.values(readJson("assetmap.json")).filter(({ type }) => type === "ttf");
assert.deepEqual(fonts.map(({ name }) => name).sort(), EXPECTED_FONTS);

console.log("The iOS and Android bundles hold no development code, and only the fonts in use.");
