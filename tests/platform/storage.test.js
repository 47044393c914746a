import { Directory, File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";
import { openConnection } from "@/platform/database";
import { fileSystem } from "@/platform/fileSystem";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

describe("database", () => {
  test("runStatementBatch prepares once, and finalizes after a failed row", async () => {
    const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
    const prepareAsync = jest.fn(async () => statement);
    statement.executeAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error("disk is full"));
    openDatabaseAsync.mockResolvedValue({ prepareAsync });
    const connection = await openConnection("test.db");

    await expect(connection.runStatementBatch("SQL", [[1], [2], [3]])).rejects.toThrow(
      "disk is full",
    );

    expect(prepareAsync.mock.calls).toEqual([["SQL"]]);
    expect(statement.executeAsync.mock.calls).toEqual([[[1]], [[2]]]);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test("a query without parameters binds an empty list", async () => {
    const getAllAsync = jest.fn();
    openDatabaseAsync.mockResolvedValue({ getAllAsync });

    await (await openConnection("test.db")).getAllRows("SQL");

    expect(getAllAsync).toHaveBeenCalledWith("SQL", []);
  });
});

// These run on the in-memory native module that expo-file-system ships for Jest.
describe("fileSystem", () => {
  const directoryUri = fileSystem.getDocumentUri("a/b");
  const uri = fileSystem.getDocumentUri("a/b/first file.jpg");

  afterEach(() => fileSystem.deleteDirectory(fileSystem.getDocumentUri("a")));

  test("writeBase64 creates the directory, and readBase64 returns the data", async () => {
    await fileSystem.writeBase64(uri, "/9j/4A==");

    expect(await fileSystem.readBase64(uri)).toBe("/9j/4A==");
    expect(await fileSystem.getFileSize(uri)).toBe(4);
    expect(await fileSystem.listFileNames(directoryUri)).toEqual(["first file.jpg"]);
  });

  test("writeBase64 refuses an existing file", async () => {
    await fileSystem.writeBase64(uri, "AAAA");

    await expect(fileSystem.writeBase64(uri, "BBBB")).rejects.toThrow();
  });

  test("a reader returns what a writer wrote, and then no bytes", async () => {
    const writer = await fileSystem.openWriter(uri);
    await writer.writeBytes(Uint8Array.of(1, 2));
    await writer.writeBytes(Uint8Array.of(3));
    await writer.close();

    const reader = await fileSystem.openReader(uri);

    expect([...(await reader.readBytes(9))]).toEqual([1, 2, 3]);
    expect(await reader.readBytes(9)).toHaveLength(0);
  });

  test.each([
    ["copyFile", true],
    ["moveFile", false],
  ])("%s creates the target's directory", async (methodName, keepsSource) => {
    const targetUri = fileSystem.getDocumentUri("a/c/target.jpg");
    await fileSystem.writeBase64(uri, "AAAA");

    await fileSystem[methodName](uri, targetUri);

    expect(new File(targetUri).exists).toBe(true);
    expect(new File(uri).exists).toBe(keepsSource);
  });

  test("a missing file or directory is not an error", async () => {
    await fileSystem.deleteFile(uri);

    expect(await fileSystem.getFileSize(uri)).toBeNull();
    expect(await fileSystem.listFileNames(directoryUri)).toEqual([]);
    expect(new Directory(directoryUri).exists).toBe(false);
  });

  test("downloadFile targets the given file", async () => {
    const downloadFileAsync = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();

    await fileSystem.downloadFile("https://images.example/1.jpg", uri);

    expect(downloadFileAsync.mock.calls.map(([url, file]) => [url, file.uri])).toEqual([
      ["https://images.example/1.jpg", uri],
    ]);
  });
});
