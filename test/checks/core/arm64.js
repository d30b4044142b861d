import assert from 'node:assert';
import fs from 'node:fs';
import path from 'node:path';
import {CORE_DIRECTORY} from '../../../dev/addon/build';
import {createPresetScenario} from '../../engine/scenario/live';
import {runScenario} from '../../engine/scenario/runScenario';
import {runProgram} from '../../engine/support/programs';
import {
  convertGainToDb,
  measureMaxDifference,
  measurePeakDb,
} from '../../support/measurements';
import {buildCore, buildRunner} from './builds';

// The two math libraries can round a filter coefficient differently.
const MAX_DIFFERENCE_DB = -80;
const PRESET_FRAMES = 12000;
const NEON_ARITHMETIC = /\b(fadd|fsub|fmul|[su]max)\s+v\d+\.4s/;

// These leave their loops to the compiler's vectorizer, and so never name Float4.
const AUTO_VECTORIZED_SOURCES = [
  'chain/CrossfadeLayer.cpp',
  'dsp/Limiter.cpp',
  'engine/InputStage.cpp',
  'engine/LevelMeter.cpp',
  'engine/LivePath.cpp',
];

const listFiles = (directory, extension) =>
  fs
    .readdirSync(directory, {recursive: true})
    .filter(name => name.endsWith(extension));

export const compareArm64Output = () => {
  const scenario = createPresetScenario(PRESET_FRAMES);
  const expected = runScenario([buildRunner('native')], scenario).output;
  const {output} = runScenario(
    ['qemu-aarch64', buildRunner('arm64')],
    scenario,
  );
  const differenceDb = convertGainToDb(measureMaxDifference(output, expected));
  const summary = `largest difference ${differenceDb.toFixed(0)} dBFS`;
  assert(measurePeakDb(expected) > -20, 'The scenario is silent');
  assert(differenceDb <= MAX_DIFFERENCE_DB, summary);
  return differenceDb === -Infinity ? 'bit-identical' : summary;
};

export const confirmNeon = () => {
  const directory = buildCore('arm64');
  const objectNames = listFiles(directory, '.cpp.o');
  const hasNeon = sourceName => {
    const objectName = objectNames.find(name =>
      name.endsWith(`/${sourceName}.o`),
    );
    return NEON_ARITHMETIC.test(
      runProgram('aarch64-linux-gnu-objdump', [
        '-d',
        path.join(directory, objectName),
      ]),
    );
  };
  const sourceNames = listFiles(CORE_DIRECTORY, '.cpp')
    .filter(name =>
      fs.readFileSync(path.join(CORE_DIRECTORY, name)).includes('Float4'),
    )
    .concat(AUTO_VECTORIZED_SOURCES);
  const scalarNames = sourceNames.filter(name => !hasNeon(name));
  assert(
    scalarNames.length === 0,
    `No NEON arithmetic in ${scalarNames.join(', ')}`,
  );
  return `${sourceNames.length} files`;
};
