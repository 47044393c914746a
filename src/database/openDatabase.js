import { UnsupportedSchemaVersionError } from "@/errors/appErrors";
import { createTaskQueue } from "@/utils/taskQueue";
import { MIGRATIONS } from "./migrations";

// A 32 MB page cache halves the time of a bulk write, and slows a table scan, so it is temporary.
const ENLARGE_CACHE_SQL = "PRAGMA cache_size = -32768";
const RESET_CACHE_SQL = "PRAGMA cache_size = -2000";

async function runInTransaction(connection, task) {
  await connection.executeScript(`${ENLARGE_CACHE_SQL}; BEGIN IMMEDIATE`);
  try {
    const result = await task(connection);
    await connection.executeScript(`${RESET_CACHE_SQL}; COMMIT`);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the failing ROLLBACK must not replace `error`.
    await connection.executeScript(`${RESET_CACHE_SQL}; ROLLBACK`).catch(() => {});
    throw error;
  }
}

/** Returns the schema version that the database had before the migrations. */
async function applyMigrations(connection) {
  const [{ user_version: storedVersion }] = await connection.getAllRows("PRAGMA user_version");
  if (storedVersion > MIGRATIONS.length) {
    throw new UnsupportedSchemaVersionError(
      `Unsupported user_version: expected at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
  return storedVersion;
}

/**
 * Opens and migrates the database. `runRead` and `runTransaction` pass the connection to their
 * task and run one at a time, so a task that awaits either of them deadlocks.
 */
export async function openDatabase(openConnection) {
  const connection = await openConnection();
  const enqueueTask = createTaskQueue();
  try {
    await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
    const storedVersion = await applyMigrations(connection);
    return {
      isNew: storedVersion === 0,
      runRead: (task) => enqueueTask(() => task(connection)),
      runTransaction: (task) => enqueueTask(() => runInTransaction(connection, task)),
      close: () => enqueueTask(() => connection.close()),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
