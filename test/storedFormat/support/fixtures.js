import fs from 'node:fs';
import path from 'node:path';
import {createTestPhone} from '../../support/createTestPhone';
import {createSqliteConnection} from '../../support/sqliteConnection';

// A fixture is what one release left on a phone: these three entries of an installation.
export const DATABASE_FILE_NAME = 'emberlark.db';
export const SETTINGS_FILE_NAME = 'asyncStorage.json';
export const DOCUMENTS_DIRECTORY_NAME = 'documents';

export const getFixtureDirectory = version =>
  path.join(__dirname, '../fixtures', version);

export const getDatabasePath = phone =>
  path.join(phone.installation.directory, DATABASE_FILE_NAME);

/** Replaces the phone's in-memory database with the file at getDatabasePath. */
export const connectDatabaseFile = phone => {
  phone.installation.connection = createSqliteConnection(
    getDatabasePath(phone),
  );
};

/** Returns an offline phone with a copy of the fixture. `editDatabase` maps the database's bytes. */
export const installFixture = async (
  version,
  editDatabase = bytes => bytes,
) => {
  const phone = createTestPhone();
  const {directory, settingsStorage} = phone.installation;
  phone.isOnline = false;
  fs.cpSync(getFixtureDirectory(version), directory, {recursive: true});
  const databasePath = getDatabasePath(phone);
  fs.writeFileSync(databasePath, editDatabase(fs.readFileSync(databasePath)));
  connectDatabaseFile(phone);
  const values = JSON.parse(
    fs.readFileSync(path.join(directory, SETTINGS_FILE_NAME)),
  );
  for (const [key, value] of Object.entries(values)) {
    await settingsStorage.setItem(key, value);
  }
  return phone;
};
