import assert from 'node:assert';
import fs from 'node:fs';
import path from 'node:path';
import {createPresetScenario} from '../../engine/scenario/live';
import {runScenario} from '../../engine/scenario/runScenario';
import {
  convertGainToDb,
  measureMaxDifference,
  measurePeakDb,
} from '../../support/measurements';
import {runProgram} from '../../support/runProgram';
import {buildCore, buildRunner} from './builds';

// The two math libraries can round a filter coefficient differently.
const MAX_DIFFERENCE_DB = -80;
const PRESET_FRAMES = 12000;
const NEON_ARITHMETIC = /\b(fadd|fsub|fmul|[su]max)\s+v\d+\.4s/;

// The sources that hold the per-sample loops.
const VECTORIZED_SOURCE_NAMES = [
  'Chorus',
  'Compressor',
  'CrossfadeLayer',
  'DeEsser',
  'Delay',
  'Double',
  'FeedbackDelayNetwork',
  'GrainShifter',
  'InputStage',
  'Limiter',
  'LivePath',
  'Phaser',
  'Resampler',
  'Reverb',
  'RunningAutocorrelation',
  'Saturator',
  'StateVariableFilter',
];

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
  const filePaths = fs.readdirSync(directory, {recursive: true});
  for (const name of VECTORIZED_SOURCE_NAMES) {
    const objectPath = filePaths.find(filePath =>
      filePath.endsWith(`/${name}.cpp.o`),
    );
    assert(objectPath, `${name}.cpp is not in the build`);
    const assembly = runProgram('aarch64-linux-gnu-objdump', [
      '-d',
      path.join(directory, objectPath),
    ]);
    assert(
      NEON_ARITHMETIC.test(assembly),
      `${name}.cpp has no NEON arithmetic`,
    );
  }
  return `${VECTORIZED_SOURCE_NAMES.length} files`;
};
