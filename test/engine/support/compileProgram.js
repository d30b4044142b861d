import path from 'node:path';
import {CORE_LIBRARY_PATH} from '../../../dev/addon/build';
import {runProgram} from '../../support/runProgram';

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
