import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {CORE_LIBRARY_PATH} from '../../../dev/addon/build';

const TIMEOUT_MS = 600000;

/** Returns the program's stdout, or throws an error that holds its stderr. */
export const runProgram = (program, args, options) => {
  const {error, status, signal, stdout, stderr} = spawnSync(program, args, {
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

/** Links sources under test/engine with the addon's build of the core. Returns the program's path. */
export const compileProgram = (name, sourcePaths, includeDirectory) => {
  const programPath = path.join(path.dirname(CORE_LIBRARY_PATH), name);
  runProgram(
    'c++',
    [
      '-std=c++20',
      `-I${includeDirectory}`,
      ...sourcePaths,
      CORE_LIBRARY_PATH,
      '-pthread',
      '-ldl',
      '-o',
      programPath,
    ],
    {cwd: path.dirname(__dirname)},
  );
  return programPath;
};
