import {Database} from 'node-sqlite3-wasm';

/** Returns the part of expo-sqlite's connection that the app uses. Without `filePath` it is in memory. */
export const createSqliteConnection = filePath => {
  const database = new Database(filePath);
  return {
    execAsync: async sql => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
  };
};
