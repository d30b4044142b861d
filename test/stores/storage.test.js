import {createDatabase} from '../../src/services/database';
import {createTestPhone} from '../support/createTestPhone';
import {launchStore} from '../support/launchStore';
import {createSqliteConnection} from '../support/sqliteConnection';

test('one invalid setting takes its default and the others are kept', async () => {
  const phone = createTestPhone();
  await phone.installation.settingsStorage.setItem(
    'persist:settings',
    JSON.stringify({bufferFrames: '77', metronomeBpm: '93'}),
  );

  expect((await launchStore(phone)).getState().settings).toMatchObject({
    bufferFrames: 128,
    metronomeBpm: 93,
  });
});

test('a failed transaction changes nothing', async () => {
  const database = createDatabase(createSqliteConnection);
  const transaction = database.runTransaction(async ({run}) => {
    await run('DELETE FROM favorites');
    await run('INSERT INTO favorites (slot) VALUES (9)');
  });

  await expect(transaction).rejects.toThrow();
  expect(await database.query('SELECT * FROM favorites')).toHaveLength(4);
});

test('a database from a newer version is refused and left as it is', async () => {
  const connection = createSqliteConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(
    createDatabase(() => connection).query('SELECT 1'),
  ).rejects.toMatchObject({code: 'databaseTooNew'});
  expect(await connection.getAllAsync('SELECT * FROM sqlite_master')).toEqual(
    [],
  );
});
