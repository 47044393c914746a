const os = require("node:os");
const { defineConfig } = require("@playwright/test");
const which = require("which");

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium not found: add it to PATH or set CHROMIUM_PATH");
  return executablePath;
}

module.exports = defineConfig({
  fullyParallel: true,
  workers: Math.min(4, os.availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `node e2e/support/servePreview.js ${PORT}`, port: PORT },
  projects: [
    { name: "tests", testDir: "e2e", testMatch: "*.spec.js" },
    {
      name: "screenshots",
      testDir: "e2e",
      testMatch: "*.capture.js",
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmarks", testMatch: "*.browser.js", timeout: 300_000 },
  ],
});
