import {existsSync, mkdirSync} from 'node:fs';
import {mkdir, readdir, rm, statfs} from 'node:fs/promises';
import path from 'node:path';

/** Returns the `files` service over `directory`, and a setter that overrides its free space. */
export const createFiles = directory => {
  const documentsPath = path.join(directory, 'documents');
  const cachePath = path.join(directory, 'cache');
  mkdirSync(documentsPath, {recursive: true});
  mkdirSync(cachePath, {recursive: true});
  let simulatedFreeBytes = null;

  const files = {
    documentsPath,
    cachePath,
    getFreeBytes: async () => {
      const {bavail, bsize} = await statfs(directory);
      return simulatedFreeBytes ?? bavail * bsize;
    },
    listFileNames: async directoryPath => {
      const entries = existsSync(directoryPath)
        ? await readdir(directoryPath, {withFileTypes: true})
        : [];
      return entries.filter(entry => entry.isFile()).map(({name}) => name);
    },
    createDirectory: async directoryPath => {
      await mkdir(directoryPath, {recursive: true});
    },
    deleteFile: filePath => rm(filePath, {force: true}),
  };

  const setFreeBytes = freeBytes => {
    simulatedFreeBytes = freeBytes;
  };

  return {files, setFreeBytes};
};
