import fs from 'node:fs';
import range from 'lodash/range';
import {interleaveChannels} from '../../dev/samples';
import {readWavFile} from '../../dev/samples/wavFile';
import {runImportJob} from '../../src/services/audio/jobs';
import {createCodedError} from '../../src/utils/errors';
import {
  measureMaxDifference,
  measurePeakDb,
  measureToneDb,
} from '../support/measurements';
import {createSine} from '../support/signals';
import {createRecorder} from './support/recorder';

const DECODER_CHUNK_FRAMES = 1152;

let recorder;
beforeEach(() => {
  recorder = createRecorder();
});
afterEach(() => recorder.close());

/** Runs an import in which `decode(writeFrames)` plays the part of the shell's decoder. */
const runImport = async (decode, {durationSec = 0, signal} = {}) => {
  const filePath = recorder.createPath();
  const audio = {
    ...recorder.audio,
    probeFile: async () => ({durationSec}),
    decodeFile: async jobId =>
      decode((channels, sampleRateHz = 48000) =>
        recorder.engine.writeImportFrames(
          jobId,
          interleaveChannels(channels),
          channels.length,
          sampleRateHz,
        ),
      ),
  };
  const result = await runImportJob(audio, {
    filePath,
    sampleRateHz: 48000,
    signal,
  });
  return {...result, ...readWavFile(filePath)};
};

const importChannels = (channels, sampleRateHz) =>
  runImport(writeFrames =>
    range(0, channels[0].length, DECODER_CHUNK_FRAMES).forEach(start =>
      writeFrames(
        channels.map(channel =>
          channel.subarray(start, start + DECODER_CHUNK_FRAMES),
        ),
        sampleRateHz,
      ),
    ),
  );

test.each([8000, 11025, 22050, 39000, 44100, 44101, 48000, 96000, 192000])(
  '%i Hz imports at the right pitch and length',
  async sampleRateHz => {
    const {channels, frameCount} = await importChannels(
      [createSine({frequencyHz: 997, sampleRateHz})],
      sampleRateHz,
    );

    const expected = createSine({frequencyHz: 997});
    expect(frameCount).toBe(48000);
    expect(
      measureMaxDifference(
        channels[0].subarray(400, -400),
        expected.subarray(400, -400),
      ),
    ).toBeLessThan(3e-5);
  },
);

test('ultrasound does not alias into the audible band', async () => {
  const {channels} = await importChannels(
    [createSine({frequencyHz: 25000, amplitude: 1, sampleRateHz: 96000})],
    96000,
  );

  expect(measurePeakDb(channels[0].subarray(100, -100))).toBeLessThan(-90);
});

test.each([
  [4, 44100, 5],
  [4, 192000, 1],
  [1, 192000, 1],
  [2, 48000, 2],
])(
  '%i frames at %i Hz import as %i',
  async (inputFrameCount, sampleRateHz, expected) => {
    const {channels} = await importChannels(
      [new Float32Array(inputFrameCount).fill(0.5)],
      sampleRateHz,
    );

    expect(channels[0]).toHaveLength(expected);
  },
);

test('a change of rate and channel count in mid-stream keeps the length', async () => {
  const {frameCount} = await runImport(writeFrames => {
    writeFrames([createSine(), createSine()]);
    writeFrames([createSine({sampleRateHz: 22050})], 22050);
  });

  expect(frameCount).toBe(96000);
});

test('5.1 keeps each speaker on its side, the center on both and no LFE', async () => {
  const frequenciesHz = [300, 400, 500, 60, 700, 800];

  const {channels} = await importChannels(
    frequenciesHz.map(frequencyHz => createSine({frequencyHz})),
  );

  expect(
    channels.map(channel =>
      frequenciesHz.filter(
        frequencyHz => measureToneDb(channel, frequencyHz) > -30,
      ),
    ),
  ).toEqual([
    [300, 500, 700],
    [400, 500, 800],
  ]);
});

test('samples beyond full scale are clamped, and NaN becomes silence', async () => {
  const {channels} = await importChannels([Float32Array.of(2, -16411, NaN)]);

  expect(
    measureMaxDifference(channels[0], Float32Array.of(1, -1, 0)),
  ).toBeLessThan(1e-6);
});

describe('stereo detection', () => {
  const center = createSine();
  const addSide = frequencyHz =>
    createSine({frequencyHz, amplitude: 0.015}).map(
      (sample, frame) => sample + center[frame],
    );

  test.each([
    ['mono', false, [center]],
    ['identical channels', false, [center, center]],
    [
      'identical channels with coding noise in the treble',
      false,
      [center, addSide(8000)],
    ],
    ['a narrow stereo mix', true, [center, addSide(500)]],
  ])('%s gives isStereo %s', async (_, isStereo, channels) => {
    expect((await importChannels(channels)).isStereo).toBe(isStereo);
  });
});

describe('a failed import names its cause and leaves no file', () => {
  const failAfterFirstChunk = writeFrames => {
    writeFrames([createSine()]);
    throw createCodedError('fileTruncated', 'The file ends early.');
  };

  test.each([
    ['fileEmpty', () => runImport(() => {})],
    ['fileTruncated', () => runImport(failAfterFirstChunk)],
    ['unsupportedFormat', () => importChannels([createSine()], 1)],
    ['tooLong', () => runImport(() => {}, {durationSec: 7201})],
    [
      'tooLong',
      () =>
        runImport(writeFrames =>
          writeFrames([new Float32Array(7201000)], 1000),
        ),
    ],
  ])('%s', async (code, startImport) => {
    await expect(startImport()).rejects.toMatchObject({code});

    expect(fs.readdirSync(recorder.directory)).toEqual([]);
  });

  test('cancelled, after which the core declines frames', async () => {
    const controller = new AbortController();
    const writeResults = [];
    const decode = writeFrames => {
      writeResults.push(writeFrames([createSine()]));
      controller.abort();
      writeResults.push(writeFrames([createSine()]));
    };

    await expect(
      runImport(decode, {signal: controller.signal}),
    ).rejects.toMatchObject({code: 'cancelled'});

    expect(writeResults).toEqual([true, false]);
    expect(fs.readdirSync(recorder.directory)).toEqual([]);
  });
});
