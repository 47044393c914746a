import { openDatabaseAsync } from "expo-sqlite";

export async function openConnection(databaseName) {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: (sql, parameters = []) => database.runAsync(sql, parameters),
    getAllRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    async runStatementBatch(sql, parameterRows) {
      const statement = await database.prepareAsync(sql);
      try {
        for (const parameters of parameterRows) await statement.executeAsync(parameters);
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
