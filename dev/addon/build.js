import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {runWithProcessLock} from './processLock';

const BUILD_DIRECTORY = path.join(__dirname, 'build');
const STDERR_DESCRIPTOR = 2;

export const CORE_DIRECTORY = path.resolve(
  __dirname,
  '../../modules/audio-engine/cpp',
);
export const CORE_LIBRARY_PATH = path.join(BUILD_DIRECTORY, 'Release/core.a');

export const ADDON_PATH = path.join(BUILD_DIRECTORY, 'Release/emberlark.node');

// Paths are relative to this directory, as binding.gyp needs them.
const listCorePaths = () =>
  fs
    .readdirSync(CORE_DIRECTORY, {recursive: true})
    .filter(name => /\.(cpp|h)$/.test(name) && !name.includes('CMakeFiles'))
    .map(name => path.relative(__dirname, path.join(CORE_DIRECTORY, name)))
    .sort();

const hashFiles = filePaths =>
  filePaths
    .reduce(
      (hash, filePath) =>
        hash
          .update(filePath)
          .update(fs.readFileSync(path.resolve(__dirname, filePath))),
      createHash('sha1').update(__dirname + process.version + process.arch),
    )
    .digest('hex');

/** A stamp records the hash of the inputs with which a build step last succeeded. */
const createStamp = (name, inputPaths) => {
  const stampPath = path.join(BUILD_DIRECTORY, `${name}.stamp`);
  const hash = hashFiles(inputPaths);
  const isStale = () =>
    !fs.existsSync(stampPath) || fs.readFileSync(stampPath, 'utf8') !== hash;
  const runIfStale = step => {
    if (isStale()) {
      fs.writeFileSync(stampPath, '');
      step();
      fs.writeFileSync(stampPath, hash);
    }
  };
  return {isStale, runIfStale};
};

const assertToolchain = () => {
  const missingTool = [process.env.CXX ?? 'c++', 'make', 'python3'].find(
    tool => spawnSync(`${tool} --version`, {shell: true}).status !== 0,
  );
  if (missingTool) {
    throw new Error(
      `Cannot build the audio core: "${missingTool}" was not found. Install a C++20 compiler, make and Python 3.`,
    );
  }
};

const runNodeGyp = (...args) => {
  const {status} = spawnSync(
    process.execPath,
    [require.resolve('node-gyp/bin/node-gyp.js'), '--loglevel=error', ...args],
    {
      cwd: __dirname,
      stdio: ['ignore', STDERR_DESCRIPTOR, STDERR_DESCRIPTOR],
    },
  );
  if (status !== 0) {
    throw new Error(`Cannot build the audio core: node-gyp ${args[0]} failed.`);
  }
};

// node-gyp downloads Node's headers unless it is pointed at those of the installation.
const getHeaderOptions = () => {
  const nodeDirectory = path.resolve(process.execPath, '../..');
  return fs.existsSync(path.join(nodeDirectory, 'include/node/common.gypi'))
    ? [`--nodedir=${nodeDirectory}`]
    : [];
};

const compileSources = sourcePaths => {
  assertToolchain();
  process.stderr.write('Building the audio core…\n');
  const listPath = path.join(BUILD_DIRECTORY, 'sources.txt');
  fs.writeFileSync(
    listPath,
    sourcePaths.filter(name => name.endsWith('.cpp')).join('\n'),
  );
  createStamp('configure', ['binding.gyp', listPath]).runIfStale(() =>
    runNodeGyp('configure', ...getHeaderOptions()),
  );
  runNodeGyp(
    'build',
    `--jobs=${process.env.JOBS ?? os.availableParallelism()}`,
  );
};

/** Compiles the sources that changed since the last build. Processes may call it concurrently. */
export const buildAddon = () => {
  const sourcePaths = listCorePaths();
  const stamp = createStamp('build', [
    'binding.gyp',
    'EngineWrapper.cpp',
    ...sourcePaths,
  ]);
  if (stamp.isStale()) {
    fs.mkdirSync(BUILD_DIRECTORY, {recursive: true});
    runWithProcessLock(path.join(BUILD_DIRECTORY, 'lock'), () =>
      stamp.runIfStale(() => compileSources(sourcePaths)),
    );
  }
};
