import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { buildAttachmentRecord, buildBackup, buildItemRecord } from "../support/backupFiles";

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "nameplate-test-"));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function writeFile(fileName, content) {
  fs.writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

function runCommand(...args) {
  return spawnSync("npm", ["run", "--silent", "inspect-files", "--", ...args], {
    encoding: "utf8",
  });
}

test("merges a backup and a spreadsheet, and writes a backup that prints the same items", () => {
  const backup = buildBackup({
    items: [buildItemRecord()],
    attachments: [buildAttachmentRecord()],
  });
  const filePaths = [
    writeFile("a.json", JSON.stringify(backup)),
    writeFile("b.csv", "Name,Category\nAxe,Tools"),
  ];
  const outputPath = path.join(directory, "output.json");

  const { stdout } = runCommand(...filePaths, "--backup-output", outputPath);

  const sha256 = createHash("sha256").update(Buffer.from("/9j/4A==", "base64")).digest("hex");
  expect(JSON.parse(stdout).items).toMatchObject([
    { name: "Axe", categoryName: "Tools" },
    { name: "Drill", attachments: [{ kind: "receipt", sha256 }] },
  ]);
  expect(runCommand(outputPath).stdout).toBe(stdout);
});

test("a refused file prints the user's message and exits 1", () => {
  expect(runCommand(writeFile("empty.json", ""))).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Not a valid backup\nThe file is empty.\n",
  });
});
