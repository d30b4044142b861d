import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Returns a directory that is removed after the calling test file. */
export const createTemporaryDirectory = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'emberlark-'));
  afterAll(() => rmSync(directory, {recursive: true}));
  return directory;
};
