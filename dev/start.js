// Serves the dev entry to a phone and to the browser. Arguments go to `expo start`.
const { spawnSync } = require("node:child_process");
const { parseArgs } = require("node:util");

const args = process.argv.slice(2);
const options = { port: { type: "string", default: "8081" } };
const { port } = parseArgs({ args, options, strict: false }).values;

console.log(`
Browser  Open http://localhost:${port}
         Add ?scenario=empty, sample, large or storage-full for a temporary state.
Phone    Scan the QR code that a terminal shows below, with Expo Go for SDK 57 or a
         development build. The phone must be on this computer's network.
`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "start", ...args, __dirname],
  {
    stdio: "inherit",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
  },
);
process.exitCode = status ?? 0;
