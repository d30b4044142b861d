import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {
  concatSignals,
  deinterleaveChannels,
  interleaveChannels,
} from '../../dev/samples';
import {writeWavFile} from '../../dev/samples/wavFile';
import {createCodecs} from '../../dev/shell/codecs';
import {measureRmsDb, measureToneDb} from '../support/measurements';
import {createSilence, createSine} from '../support/signals';
import {createSuiteDirectory} from '../support/temporaryDirectories';

const SAMPLE_RATE_HZ = 48000;
const TONES_HZ = [440, 660];
const TONE_DB = -12;
const AAC_PADDING_FRAMES = 2048;
// The channels are identical at first, which a decoder must not take for mono.
const CHANNELS = TONES_HZ.map(frequencyHz =>
  concatSignals(createSilence(), createSine({frequencyHz})),
);

const directory = createSuiteDirectory();
const wavPath = path.join(directory, 'tones.wav');
const m4aPath = path.join(directory, 'tones.m4a');

const createFunctions = engine => createCodecs(engine, directory).functions;

const writeInputFile = (content, name = 'input.wav') => {
  writeFileSync(path.join(directory, name), content);
  return pathToFileURL(path.join(directory, name)).href;
};

const decodeUri = async uri => {
  const writeImportFrames = jest.fn(() => true);
  await createFunctions({writeImportFrames}).decodeFile(1, uri);
  const {calls} = writeImportFrames.mock;
  const [channelCount, sampleRateHz] = calls[0].slice(2);
  const samples = concatSignals(...calls.map(([, slice]) => slice));
  return {channels: deinterleaveChannels(samples, channelCount), sampleRateHz};
};

const createIffChunk = (id, ...contents) => {
  const chunk = Buffer.concat([Buffer.from(`${id}\0\0\0\0`), ...contents]);
  chunk.writeUInt32BE(chunk.length - 8, 4);
  return chunk;
};

/** Silent 128 kbit/s stereo frames at 48 kHz, the first of which is a Xing header. */
const createMp3 = frameCount => {
  const frame = Buffer.alloc(384);
  frame.write('fffb9400', 'hex');
  const file = Buffer.concat(Array(frameCount + 1).fill(frame));
  file.write('Xing', 36);
  [3, frameCount, file.length].forEach((field, index) =>
    file.writeUInt32BE(field, 40 + index * 4),
  );
  return file;
};

const getFirstHalf = content => content.subarray(0, content.length / 2);

beforeAll(async () => {
  writeWavFile(wavPath, {channels: CHANNELS, sampleRateHz: SAMPLE_RATE_HZ});
  let remaining = interleaveChannels(CHANNELS);
  const readExportFrames = (jobId, samples) => {
    const slice = remaining.subarray(0, samples.length);
    samples.set(slice);
    remaining = remaining.subarray(slice.length);
    return slice.length / 2;
  };
  await createFunctions({readExportFrames}).encodeM4a(
    1,
    m4aPath,
    SAMPLE_RATE_HZ,
  );
}, 120000);

test.each([
  ['WAV', wavPath, 0],
  ['M4A', m4aPath, AAC_PADDING_FRAMES],
])(
  'a misnamed stereo %s decodes at its pitch and length',
  async (format, filePath, paddingFrames) => {
    const {channels, sampleRateHz} = await decodeUri(
      writeInputFile(readFileSync(filePath), 'a b#?.MP3'),
    );

    expect(channels).toHaveLength(2);
    channels.forEach((channel, index) => {
      expect(Math.abs(channel.length - CHANNELS[0].length)).toBeLessThanOrEqual(
        paddingFrames,
      );
      expect(
        measureToneDb(
          channel.subarray(SAMPLE_RATE_HZ),
          TONES_HZ[index],
          sampleRateHz,
        ),
      ).toBeCloseTo(TONE_DB, 0);
    });
  },
);

test('a stereo MP3 stays stereo while its channels are identical', async () => {
  const {channels, sampleRateHz} = await decodeUri(
    writeInputFile(createMp3(125)),
  );
  expect(channels).toHaveLength(2);
  expect(channels[0].length / sampleRateHz).toBeCloseTo(3, 1);
});

test('a tag at the end of an AIFF is not decoded as audio', async () => {
  const file = createIffChunk(
    'FORM',
    Buffer.from('AIFF'),
    // 1 channel, 100 frames, 16 bits, 44,100 Hz.
    createIffChunk(
      'COMM',
      Buffer.from('0001000000640010400eac44000000000000', 'hex'),
    ),
    createIffChunk('SSND', Buffer.alloc(8 + 200)),
    createIffChunk('ANNO', Buffer.from('A comment.')),
  );
  expect((await decodeUri(writeInputFile(file))).channels[0]).toHaveLength(100);
});

test('probeFile reads the duration', async () => {
  const {durationSec} = await createFunctions().probeFile(
    pathToFileURL(wavPath).href,
  );
  expect(durationSec).toBe(2);
});

test.each([
  ['an empty file', 'fileEmpty', () => ''],
  ['a cut-off WAV', 'fileTruncated', () => getFirstHalf(readFileSync(wavPath))],
  ['a cut-off M4A', 'fileTruncated', () => getFirstHalf(readFileSync(m4aPath))],
  ['a cut-off MP3', 'fileTruncated', () => getFirstHalf(createMp3(125))],
  ['a cut-off FLAC', 'fileTruncated', () => 'fLaC\0\0\0\x22'],
  [
    'an encrypted M4A',
    'fileProtected',
    () =>
      Buffer.from(
        readFileSync(m4aPath, 'latin1').replace('mp4a', 'drms'),
        'latin1',
      ),
  ],
  ['UTF-8 text', 'notAudio', () => 'Lyrics of the first verse'],
  [
    'UTF-16 text',
    'notAudio',
    () => Buffer.from('\ufeffLyrics of the first verse', 'utf16le'),
  ],
  ['a MIDI file', 'unsupportedFormat', () => 'MThd\0\0\0\x06\0\0\0\x01\0\x60'],
])('%s is rejected with %s', async (description, code, createContent) => {
  await expect(
    decodeUri(writeInputFile(createContent())),
  ).rejects.toMatchObject({code});
});

test('decoding stops when the core declines', async () => {
  const writeImportFrames = jest.fn(() => false);
  await createFunctions({writeImportFrames}).decodeFile(
    1,
    pathToFileURL(wavPath).href,
  );
  expect(writeImportFrames).toHaveBeenCalledTimes(1);
});

test('an export that the core declines leaves no file', async () => {
  const filePath = path.join(directory, 'cancelled.m4a');
  await createFunctions({readExportFrames: () => -1}).encodeM4a(
    1,
    filePath,
    SAMPLE_RATE_HZ,
  );
  expect(existsSync(filePath)).toBe(false);
});

describe('the music library', () => {
  const {browseSongs} = createFunctions();

  test('the stereo song has its voice in the center', async () => {
    const [song] = await browseSongs();
    const [left, right] = (await decodeUri(song.uri)).channels;
    const measureMixDb = sign =>
      measureRmsDb(left.map((sample, frame) => sample + sign * right[frame]));
    expect(measureMixDb(-1)).toBeGreaterThan(-30);
    expect(measureMixDb(1) - measureMixDb(-1)).toBeGreaterThan(6);
  });

  test.each([
    ['isProtected', 'fileProtected'],
    ['isCloudOnly', 'fileUnreadable'],
  ])('the song with %s is rejected with %s', async (flag, code) => {
    const {uri} = (await browseSongs()).find(song => song[flag]);
    await expect(decodeUri(uri)).rejects.toMatchObject({code});
  });
});
