import { openDatabase } from "@/database/openDatabase";
import { isStorageFullError, UnsupportedSchemaVersionError } from "@/errors/appErrors";
import { createTestPlatform } from "../support/createTestServices";

const INSERT_SQL = "INSERT INTO categories VALUES (?, 'name', NULL, '', ?, '')";

async function openTestDatabase() {
  const { openConnection, connection } = await createTestPlatform();
  return { database: await openDatabase(openConnection), openConnection, connection };
}

test("a read waits for the running transaction and does not see its rolled-back rows", async () => {
  const { database } = await openTestDatabase();

  const write = database.runTransaction(async (connection) => {
    await connection.runStatement(INSERT_SQL, ["a", "a"]);
    await new Promise((resolve) => setTimeout(resolve, 10));
    throw new Error("Injected failure");
  });
  const read = database.runRead((connection) => connection.getAllRows("SELECT id FROM categories"));

  await expect(write).rejects.toThrow("Injected failure");
  expect(await read).toEqual([]);
});

test("a full disk is reported as such, and not as a failed rollback", async () => {
  const { database, connection } = await openTestDatabase();
  await connection.executeScript("PRAGMA max_page_count = 1");

  const error = await database
    .runTransaction(() => connection.runStatement(INSERT_SQL, ["a", "x".repeat(100_000)]))
    .catch((cause) => cause);

  expect(isStorageFullError(error)).toBe(true);
});

test("is new only the first time", async () => {
  const { database, openConnection } = await openTestDatabase();

  expect(database.isNew).toBe(true);
  expect((await openDatabase(openConnection)).isNew).toBe(false);
});

test("refuses a database that a newer version wrote", async () => {
  const { openConnection, connection } = await openTestDatabase();
  await connection.executeScript("PRAGMA user_version = 99");

  await expect(openDatabase(openConnection)).rejects.toThrow(UnsupportedSchemaVersionError);
});
