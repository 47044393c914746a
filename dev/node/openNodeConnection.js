import sqlite from "node-sqlite3-wasm";

/** The database adapter on Node's SQLite, for tests, benchmarks and scripts. */
export async function openNodeConnection(filePath = ":memory:") {
  const database = new sqlite.Database(filePath);
  // This build needs an exclusive lock for WAL. It also enables foreign keys, unlike the phone's.
  database.exec("PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF");

  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    getAllRows: async (sql, parameters) => database.all(sql, parameters),
    async runStatementBatch(sql, parameterRows) {
      const statement = database.prepare(sql);
      try {
        for (const parameters of parameterRows) statement.run(parameters);
      } finally {
        statement.finalize();
      }
    },
    close: async () => database.close(),
  };
}
