import {Database} from 'node-sqlite3-wasm';

/** Returns the part of expo-sqlite's connection that the app uses, over an in-memory database. */
export const createSqliteConnection = () => {
  const database = new Database();
  return {
    execAsync: async sql => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
  };
};
