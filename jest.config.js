const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "expo.*",
  "@expo.*",
  "@gorhom",
  "@shopify/flash-list",
  "standard-navigation",
  "uuid",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
  },
  modulePathIgnorePatterns: ["<rootDir>/dev/dist", "<rootDir>/dist"],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
};

function createPhoneProject(platformName, testMatch) {
  return {
    ...sharedOptions,
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    setupFilesAfterEnv: ["<rootDir>/tests/support/setUpReactNative.js"],
    testMatch: [...testMatch, "<rootDir>/tests/platform/**/*.test.js"],
  };
}

module.exports = {
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "<rootDir>/tests/support/nodeEnvironment.js",
      testMatch: ["<rootDir>/tests/**/*.test.js"],
      testPathIgnorePatterns: ["<rootDir>/tests/platform/"],
    },
    createPhoneProject("ios", ["<rootDir>/tests/**/*.test.jsx"]),
    createPhoneProject("android", ["<rootDir>/tests/{acceptance,platform}/**/*.test.jsx"]),
  ],
};
