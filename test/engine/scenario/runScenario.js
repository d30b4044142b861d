import fs from 'node:fs';
import path from 'node:path';
import once from 'lodash/once';
import {convertBytesToSamples, interleaveChannels} from '../../../dev/samples';
import {synthesizeSinger} from '../../../dev/singer';
import {runProgram} from '../../support/runProgram';
import {createTemporaryDirectory} from '../../support/temporaryDirectories';

const createInput = once(() =>
  interleaveChannels(
    ['alto', 'bass'].map(voiceType =>
      synthesizeSinger({sampleRateHz: 48000, voiceType}),
    ),
  ),
);

/** Runs `scenario` with a runner's command line and returns {stdout, output}, as interleaved stereo. */
export const runScenario = ([program, ...args], scenario) => {
  const directory = createTemporaryDirectory();
  try {
    fs.writeFileSync(path.join(directory, 'input.f32'), createInput());
    const stdout = runProgram(program, args, {
      cwd: directory,
      input: scenario
        .flat(Infinity)
        .map(step => step.line)
        .join('\n'),
    });
    const bytes = fs.readFileSync(path.join(directory, 'output.f32'));
    return {stdout, output: convertBytesToSamples(bytes)};
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
};
