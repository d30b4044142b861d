import {Paths} from 'expo-file-system';
import {defaultDatabaseDirectory, openDatabaseAsync} from 'expo-sqlite';
import {Platform} from 'react-native';

// The default on iOS lies in Documents, which the Files app and Finder can edit.
const getDatabaseDirectory = () =>
  Platform.OS === 'ios'
    ? Paths.join(Paths.document, '..', 'Library', 'SQLite')
    : defaultDatabaseDirectory;

export const openSqliteConnection = () =>
  openDatabaseAsync('emberlark.db', {}, getDatabaseDirectory());
