const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** A layer imports only from itself and the layers after it. */
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "contexts",
  "services",
  "repositories",
  "database",
  "platform",
  "api",
  "validation",
  "utils",
  "constants",
  "errors",
];

const DEVICE_MODULES = {
  group: [
    "expo-*",
    "@react-native-async-storage/*",
    "@react-native-community/*",
    "!expo-font",
    "!expo-image",
    "!expo-linear-gradient",
    "!expo-status-bar",
  ],
  message: "Only src/platform imports a device module.",
};
const PLATFORM_LAYER = { group: ["@/platform/*"], message: "Adapters are passed in by the entry." };
const PARENT_PATHS = { group: ["../*"], message: "Use the @/ alias. src/ never imports dev/." };

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function restrictLayer(layer, index) {
  const higherLayers = {
    group: ["@/App", ...LAYERS.slice(0, index).map((name) => `@/${name}/*`)],
    message: `${layer} imports only from the layers below it.`,
  };
  const devicePatterns = layer === "platform" ? [] : [DEVICE_MODULES, PLATFORM_LAYER];
  return restrictImports([`src/${layer}/**`], [higherLayers, PARENT_PATHS, ...devicePatterns]);
}

/** Node and Chromium have these, and Hermes does not. */
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Intl", property: "supportedValuesOf" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "screenshots/", "test-results/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // The resolver does not read jsconfig.json. Metro and Jest report a wrong alias path.
      "import/no-unresolved": ["error", { ignore: ["^@/"] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value='web']", message: "src/ never tests for the web platform." },
      ],
    },
  },
  restrictImports(["src/App.jsx"], [DEVICE_MODULES, PLATFORM_LAYER, PARENT_PATHS]),
  ...LAYERS.map(restrictLayer),
  {
    files: ["*.js", ".ci/**", "dev/**", "tests/**", "e2e/**", "benchmarks/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["tests/**"],
    languageOptions: { globals: { ...globals.jest, setTimeZone: "readonly" } },
  },
]);
