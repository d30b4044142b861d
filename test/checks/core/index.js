import assert from 'node:assert';
import path from 'node:path';
import {runChainHost} from '../../engine/host/runChainHost';
import {SCENARIOS} from '../../engine/scenario';
import {runScenario} from '../../engine/scenario/runScenario';
import {measureToneDb} from '../../support/measurements';
import {runProgram} from '../../support/runProgram';
import {createSine} from '../../support/signals';
import {compareArm64Output, confirmNeon} from './arm64';
import {buildCore, buildRunner} from './builds';
import {extremeParameterScenario, mutateScenario} from './extremeValues';

const SOURCE_DIRECTORIES = [
  'modules/audio-engine/cpp',
  'dev/addon',
  'test/engine',
];

const checkFormatting = () => {
  const filePaths = runProgram('git', ['ls-files', ...SOURCE_DIRECTORIES])
    .split('\n')
    .filter(name => /\.(cpp|h)$/.test(name));
  runProgram('clang-format', ['--dry-run', '--Werror', ...filePaths]);
  return `${filePaths.length} files`;
};

const checkChainHost = () => {
  const output = runChainHost(
    path.join(buildCore('native'), 'chain_host'),
    createSine({frequencyHz: 215}),
    [
      {
        effectType: 'pitchFix',
        params: {noteMask: 0xfff, speed: 0, amount: 100},
      },
    ],
  );
  assert(
    measureToneDb(output, 220) > measureToneDb(output, 215) + 20,
    'The note was not tuned',
  );
  return '215 Hz tuned to 220 Hz';
};

const runConcurrently = (buildName, scenarios) => {
  scenarios.forEach(scenario =>
    runScenario([buildRunner(buildName), '--concurrent'], scenario),
  );
  return `${scenarios.flat(Infinity).length} steps`;
};

const scenarios = Object.values(SCENARIOS);

const CHECKS = {
  'clang-format': checkFormatting,
  'g++ build without warnings': () => buildCore('native'),
  'CMake host of the chain library': checkChainHost,
  'Clang arm64 build without warnings': () => buildCore('arm64'),
  'same sound on arm64': compareArm64Output,
  'NEON on arm64': confirmNeon,
  'ASan and UBSan': () => runConcurrently('addressSanitizer', scenarios),
  'ASan and UBSan with extreme values': () =>
    runConcurrently('addressSanitizer', [
      extremeParameterScenario,
      ...scenarios.map(mutateScenario),
    ]),
  TSan: () => runConcurrently('threadSanitizer', scenarios),
};

const nameFilter = process.argv[2] ?? '';
const names = Object.keys(CHECKS).filter(name => name.includes(nameFilter));
if (names.length === 0) {
  console.error(`No check has "${nameFilter}" in its name`);
  process.exitCode = 1;
}

for (const name of names) {
  process.stdout.write(`${name}… `);
  try {
    console.log(`passed (${CHECKS[name]()})`);
  } catch (error) {
    console.log(`FAILED\n${error.message}`);
    process.exitCode = 1;
  }
}
