import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** The caller removes the directory. */
export const createTemporaryDirectory = () =>
  fs.mkdtempSync(path.join(os.tmpdir(), 'emberlark-'));

/** Returns a directory that is removed after the calling test file. */
export const createSuiteDirectory = () => {
  const directory = createTemporaryDirectory();
  afterAll(() => fs.rmSync(directory, {recursive: true}));
  return directory;
};

/** Returns a directory that is removed when the calling script exits. */
export const createScriptDirectory = () => {
  const directory = createTemporaryDirectory();
  process.on('exit', () => fs.rmSync(directory, {recursive: true}));
  return directory;
};
