import { execSync } from "node:child_process";

const config = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ areRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === areRemoved)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();
}

test("iOS has purpose texts for the camera and photos only", () => {
  const purposeEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith("UsageDescription"),
  );

  expect(Object.fromEntries(purposeEntries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Nameplate uses the camera/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Nameplate adds the photos/),
  });
});

test("iOS has no push entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

test("Android asks for no more than the app uses", () => {
  // The system camera needs the storage permission on Android 9 and earlier.
  expect(listPermissions({ areRemoved: false })).toEqual([
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android removes the microphone and overlay permissions that libraries add", () => {
  expect(listPermissions({ areRemoved: true })).toEqual(
    expect.arrayContaining(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]),
  );
});

test("Android's automatic cloud backup is off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});
