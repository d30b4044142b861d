import {CORE_DIRECTORY} from '../../dev/addon/build';
import {CORE_COMMANDS} from '../../src/services/audio';
import {measurePeak} from '../support/measurements';
import {SCENARIOS} from './scenario';
import {createPresetScenario} from './scenario/live';
import {runScenario} from './scenario/runScenario';
import {pollInAudioCallback, startStream} from './scenario/steps';
import {compileProgram} from './support/compileProgram';

const MAX_HEAP_BYTES = 32e6;

let runnerPath;

const runAudited = scenario => runScenario([runnerPath], scenario);

const measurePeakHeapBytes = scenario =>
  parseInt(runAudited(scenario).stdout, 10);

beforeAll(() => {
  runnerPath = compileProgram(
    'audited_runner',
    ['runner/ScenarioRunner.cpp', 'runner/RealTimeAudit.cpp'],
    CORE_DIRECTORY,
  );
});

test.each(Object.keys(SCENARIOS))(
  'the audio thread never allocates, frees or locks: %s',
  name => {
    expect(measurePeak(runAudited(SCENARIOS[name]).output)).toBeGreaterThan(
      0.01,
    );
  },
);

test('the audit fails a callback that breaks those rules', () => {
  expect(() => runAudited([startStream(48000), pollInAudioCallback()])).toThrow(
    'The audio callback called',
  );
});

test('the scenarios in test/engine/scenario send every command', () => {
  const sentNames = Object.values(SCENARIOS)
    .flat(Infinity)
    .map(step => step.command?.name);
  expect(
    Object.keys(CORE_COMMANDS).filter(name => !sentNames.includes(name)),
  ).toEqual([]);
});

describe.each([0, 64, 4800])(
  'with a preset change every %i frames',
  frameCount => {
    test('the heap stays under 32 MB', () => {
      expect(
        measurePeakHeapBytes(createPresetScenario(frameCount)),
      ).toBeLessThan(MAX_HEAP_BYTES);
    });

    test('the heap does not grow', () => {
      const [shortRunBytes, longRunBytes] = [8, 24].map(repeatCount =>
        measurePeakHeapBytes(createPresetScenario(frameCount, repeatCount)),
      );
      expect(longRunBytes - shortRunBytes).toBeLessThan(4096);
    });
  },
);
