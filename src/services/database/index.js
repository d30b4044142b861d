import noop from 'lodash/noop';
import {createSerialQueue} from '../../utils/createSerialQueue';
import {createCodedError} from '../../utils/errors';
import MIGRATIONS from './migrations';

const runInTransaction = async (connection, task) => {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the first error is the one to report.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};

const migrateDatabase = async connection => {
  const [{user_version: storedVersion}] = await connection.getAllAsync(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > MIGRATIONS.length) {
    throw createCodedError(
      'databaseTooNew',
      `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (
    let version = storedVersion + 1;
    version <= MIGRATIONS.length;
    version++
  ) {
    await runInTransaction(connection, () =>
      connection.execAsync(
        `${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`,
      ),
    );
  }
};

const openAndMigrate = async openConnection => {
  try {
    const connection = await openConnection();
    await connection.execAsync('PRAGMA foreign_keys = ON');
    // SQLite parses the schema on the first query, and only then finds that it is corrupt.
    await connection.getAllAsync('SELECT COUNT(*) FROM sqlite_master', []);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    throw error.code === 'databaseTooNew'
      ? error
      : createCodedError('databaseUnreadable', error.message);
  }
};

const createStatementRunner = connection => ({
  query: (sql, params = []) => connection.getAllAsync(sql, params),
  run: (sql, params = []) => connection.runAsync(sql, params),
});

/**
 * Opens and migrates on first use. Calls are queued, so no statement joins another caller's
 * transaction. A database that cannot be opened is left as it is, and every call rejects.
 */
export const createDatabase = openConnection => {
  const enqueueTask = createSerialQueue();
  let openedConnection = null;
  const runQueued = task =>
    enqueueTask(async () => {
      openedConnection ??= await openAndMigrate(openConnection);
      return task(openedConnection);
    });

  return {
    open: () => runQueued(noop),
    query: (sql, params) =>
      runQueued(connection =>
        createStatementRunner(connection).query(sql, params),
      ),
    run: (sql, params) =>
      runQueued(connection =>
        createStatementRunner(connection).run(sql, params),
      ),
    runTransaction: task =>
      runQueued(connection =>
        runInTransaction(connection, () =>
          task(createStatementRunner(connection)),
        ),
      ),
  };
};
