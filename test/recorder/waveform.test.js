import fc from 'fast-check';
import range from 'lodash/range';
import {runRepairJob} from '../../src/services/audio/jobs';
import {measurePeak} from '../support/measurements';
import {createNoise, createSilence} from '../support/signals';
import {createProject, createTrack} from './support/project';
import {createRecorder} from './support/recorder';

let recorder;
beforeEach(() => {
  recorder = createRecorder();
});
afterEach(() => recorder.close());

const writeClipWithPeaks = async (signal, fields) => {
  const clip = recorder.writeClip(signal, fields);
  await runRepairJob(recorder.audio, clip);
  return clip;
};

describe.each([
  ['with', writeClipWithPeaks],
  ['without', (...args) => recorder.writeClip(...args)],
])('a file %s stored peaks', (_, writeClip) => {
  test.each([1, 100, 1023, 4000])(
    'shows a click in its bucket at %i frames a bucket',
    async bucketFrames => {
      const signal = createSilence({seconds: 3}).fill(-0.25, 70000, 70001);
      const clip = await writeClip(signal, {
        startSample: 15000,
        offsetSamples: 5000,
        lengthSamples: 100000,
        gain: 2,
      });
      const startFrame = 80000 - Math.floor(7.5 * bucketFrames);

      const peaks = await recorder.audio.getWaveform({
        clips: [clip],
        startFrame,
        endFrame: startFrame + 20 * bucketFrames,
        bucketCount: 20,
      });

      expect([...peaks]).toEqual(
        range(20).map(bucket => (bucket === 7 ? 0.5 : 0)),
      );
    },
  );
});

test('a missing file draws as silence', async () => {
  const clips = [
    {...recorder.writeClip(createNoise()), filePath: recorder.createPath()},
  ];

  const peaks = await recorder.audio.getWaveform({
    clips,
    startFrame: 0,
    endFrame: 48000,
    bucketCount: 2,
  });

  expect([...peaks]).toEqual([0, 0]);
});

test('the peak of any range of any clips is the peak of their export', async () => {
  const signal = createNoise().map(sample => (4 * sample) ** 99 / 4);
  const {filePath} = await writeClipWithPeaks(signal);
  const frames = fc.integer({min: 1, max: 24000});
  const fade = fc.record({
    direction: fc.constantFrom('in', 'out'),
    offsetSamples: frames,
    lengthSamples: frames,
  });
  const clip = fc.record({
    filePath: fc.constant(filePath),
    startSample: frames,
    offsetSamples: frames,
    lengthSamples: frames,
    gain: fc.constantFrom(0.5, 1, 1.25),
    fades: fc.array(fade, {maxLength: 2}),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(clip, {minLength: 1, maxLength: 3}),
      frames,
      frames,
      async (clips, startFrame, frameCount) => {
        const endFrame = startFrame + frameCount;
        const {left} = await recorder.exportWav(
          createProject([createTrack({clips})]),
        );

        expect(
          await recorder.audio.getPeak({clips, startFrame, endFrame}),
        ).toBeCloseTo(measurePeak(left.subarray(startFrame, endFrame)), 6);
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
