import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
const TIMEOUT_MS = 600000;

/** Returns the program's stdout, or throws an error that holds its stderr. */
export const runProgram = (program, args, options) => {
  const {error, status, signal, stdout, stderr} = spawnSync(program, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    timeout: TIMEOUT_MS,
    ...options,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(`${program} was not found`);
  }
  if (status !== 0) {
    throw new Error(
      `${path.basename(program)} exited with ${status ?? signal}\n${stderr}`,
    );
  }
  return stdout;
};
