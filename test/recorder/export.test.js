import fs from 'node:fs';
import path from 'node:path';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {WaveFile} from 'wavefile';
import {synthesizeVowel} from '../../dev/singer';
import {runExportJob} from '../../src/services/audio/jobs';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
  measurePeakDb,
} from '../support/measurements';
import {
  createNoise,
  createSignal,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {createProject, createTrack} from './support/project';
import {createRecorder} from './support/recorder';

const PCM24_STEP = 2 ** -23;
const FOUR_EFFECTS = ['pitchFix', 'compressor', 'chorus', 'reverb'].map(
  effectType => ({effectType}),
);

let recorder;
beforeEach(() => {
  recorder = createRecorder();
});
afterEach(() => recorder.close());

const exportTracks = (...tracks) => recorder.exportWav(createProject(tracks));

const startExport = (project, options) =>
  runExportJob(recorder.audio, {
    filePath: recorder.createPath(),
    format: 'wav',
    project,
    ...options,
  });

const createLongProject = minutes =>
  createProject([
    createTrack({
      slots: FOUR_EFFECTS,
      clips: [
        recorder.writeClip(createSine(), {startSample: minutes * 60 * 48000}),
      ],
    }),
  ]);

test('a centered track at volume 1 exports its samples unchanged, up to -0.1 dBFS', async () => {
  const noise = createNoise({amplitude: 0.9885});

  const {left, right} = await exportTracks(recorder.writeTrack(noise));

  expect(measureMaxDifference(left, noise)).toBeLessThan(PCM24_STEP);
  expect(measureMaxDifference(right, left)).toBe(0);
});

test('the file is a canonical 24-bit stereo PCM WAV', async () => {
  const {filePath} = await exportTracks(recorder.writeTrack(createSine()));

  const bytes = fs.readFileSync(filePath);
  expect(bytes).toHaveLength(44 + 48000 * 6);
  expect(new WaveFile(bytes)).toMatchObject({
    chunkSize: bytes.length - 8,
    fmt: {audioFormat: 1, numChannels: 2, sampleRate: 48000, bitsPerSample: 24},
  });
});

test('live, frozen and exported versions of a track have the same samples', async () => {
  const track = recorder.writeTrack(synthesizeVowel({pitchHz: 226}), {
    slots: FOUR_EFFECTS,
    volume: 0.8,
    pan: 0.3,
  });
  const frozenTrack = {...(await recorder.freezeTrack(track)), clips: []};
  const exported = await exportTracks(track);
  const seconds = exported.left.length / 48000;

  const frozenExport = await exportTracks(frozenTrack);
  const live = await recorder.playProject(createProject([track]), seconds);
  const frozen = await recorder.playProject(
    createProject([frozenTrack]),
    seconds,
  );

  expect(measureMaxDifference(frozen.left, live.left)).toBe(0);
  expect(measureMaxDifference(frozenExport.right, exported.right)).toBe(0);
  expect(measureMaxDifference(exported.left, live.left)).toBeLessThan(
    PCM24_STEP,
  );
});

test('a track whose frozen file is missing is rendered from its clips', async () => {
  const track = recorder.writeTrack(createSine(), {slots: FOUR_EFFECTS});

  const {left} = await exportTracks({
    ...track,
    frozenFilePath: recorder.createPath(),
  });

  expect(measureMaxDifference(left, (await exportTracks(track)).left)).toBe(0);
});

test.each(['reverb', 'delay'])(
  'the %s tail rings out before the file ends',
  async effectType => {
    const {left} = await exportTracks(
      recorder.writeTrack(createNoise(), {slots: [{effectType}]}),
    );

    expect(measurePeakDb(sliceSeconds(left, 1.05))).toBeGreaterThan(-40);
    expect(measurePeakDb(left.subarray(-960))).toBeLessThan(-60);
  },
);

test('a mix far above full scale is limited without flattening a peak', async () => {
  const swell = createSignal(
    time =>
      0.9 * Math.sin(Math.PI * time) ** 50 * Math.sin(2 * Math.PI * 220 * time),
  );

  const {left} = await exportTracks(
    ...range(8).map(index => recorder.writeTrack(swell, {index, volume: 1.5})),
  );

  expect(measurePeak(left)).toBeCloseTo(0.99, 2);
  expect(measureMaxSecondDifference(left)).toBeLessThan(0.003);
});

test('a muted track adds neither sound nor length', async () => {
  const sine = createSine();

  const {left} = await exportTracks(
    recorder.writeTrack(sine),
    recorder.writeTrack(createNoise({seconds: 2}), {index: 1, isMuted: true}),
  );

  expect(measureMaxDifference(left, sine)).toBeLessThan(PCM24_STEP);
});

test('a project without audio is refused', async () => {
  await expect(exportTracks(createTrack())).rejects.toMatchObject({
    code: 'nothingToExport',
  });
});

test('progress rises to 1', async () => {
  const fractions = [];

  await startExport(createLongProject(1), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual(sortBy(fractions));
  expect(fractions.at(-1)).toBe(1);
});

test('playback is unaffected by a running export, and cancelling removes the partial file', async () => {
  const filePath = recorder.createPath();
  const controller = new AbortController();
  const job = startExport(createLongProject(120), {
    filePath,
    signal: controller.signal,
  });
  await recorder.waitForEvent('jobProgress');
  const noise = createNoise();

  const {left} = await recorder.playProject(
    createProject([recorder.writeTrack(noise)]),
    1,
  );
  controller.abort();

  await expect(job).rejects.toMatchObject({code: 'cancelled'});
  expect(measureMaxDifference(left, noise)).toBe(0);
  expect(fs.existsSync(filePath)).toBe(false);
});

test('an unwritable path fails the job', async () => {
  const filePath = path.join(recorder.directory, 'missing', 'mix.wav');

  await expect(
    startExport(createLongProject(0), {filePath}),
  ).rejects.toMatchObject({code: 'writeFailed'});
});
