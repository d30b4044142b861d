import {Directory, File, Paths} from 'expo-file-system';
import {convertFileUriToPath, convertPathToFileUri} from '../utils/fileUri';

const getFile = path => new File(convertPathToFileUri(path));
const getDirectory = path => new Directory(convertPathToFileUri(path));

export const createFilesService = () => ({
  documentsPath: convertFileUriToPath(Paths.document.uri),
  cachePath: convertFileUriToPath(Paths.cache.uri),
  getFreeBytes: async () => Paths.availableDiskSpace,
  listFileNames: async path => {
    const directory = getDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter(entry => entry instanceof File).map(({name}) => name);
  },
  createDirectory: async path =>
    getDirectory(path).create({intermediates: true, idempotent: true}),
  deleteFile: async path => {
    const file = getFile(path);
    if (file.exists) {
      file.delete();
    }
  },
});
