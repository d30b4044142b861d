import os from 'node:os';
import path from 'node:path';
import memoize from 'lodash/memoize';
import {runProgram} from '../../support/runProgram';
import {createScriptDirectory} from '../../support/temporaryDirectories';

// Outside the project, because Expo takes CMake's compiler_depend.ts files for TypeScript.
const BUILD_ROOT = createScriptDirectory();

const STRICT_FLAGS = '-Wall -Wextra -Werror';

// Both phones compile with Clang, so the arm64 build does too.
const BUILDS = {
  native: {compiler: 'g++', flags: STRICT_FLAGS},
  arm64: {
    compiler: 'clang++',
    flags: `${STRICT_FLAGS} --target=aarch64-linux-gnu -static`,
  },
  addressSanitizer: {
    compiler: 'clang++',
    flags:
      '-g1 -fsanitize=address,undefined -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS',
  },
  threadSanitizer: {compiler: 'clang++', flags: '-g1 -fsanitize=thread'},
};

/** Builds the CMake project in this directory and returns its directory. */
export const buildCore = memoize(buildName => {
  const {compiler, flags} = BUILDS[buildName];
  const directory = path.join(BUILD_ROOT, buildName);
  const jobCount = process.env.JOBS ?? os.availableParallelism();
  runProgram('cmake', [
    '-GUnix Makefiles',
    `-S${__dirname}`,
    `-B${directory}`,
    `-DCMAKE_CXX_COMPILER=${compiler}`,
    `-DCMAKE_CXX_FLAGS=${flags}`,
  ]);
  runProgram('cmake', [
    '--build',
    directory,
    `-j${jobCount}`,
    '--',
    '--keep-going',
  ]);
  return directory;
});

export const buildRunner = buildName =>
  path.join(buildCore(buildName), 'scenario_runner');
