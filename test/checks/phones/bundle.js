import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {runProgram} from '../../support/runProgram';

const HERMES_COMPILER_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the production bundle as Gradle and Xcode do. `platform` is android or ios. */
export const checkBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runProgram('npx', [
    'expo',
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--max-workers', '2'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', path.join(outputDirectory, platform)],
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  assert(
    sources.includes('/src/App.js'),
    `The ${platform} source map does not list /src/App.js.`,
  );
  assert.deepEqual(
    sources.filter(source => /^\/(bench|dev|test)\//.test(source)),
    [],
  );

  runProgram(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `The ${platform} bundle has ${sources.length} modules and compiles to ${fs.statSync(bytecodePath).size} bytes.`,
  );
};
