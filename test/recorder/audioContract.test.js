import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {createEngineChain} from '../../dev/addon/offlineCore';
import {readWavFile, writeWavFile} from '../../dev/samples/wavFile';
import {createDesktopShell} from '../../dev/shell';
import {createManualSoundCard} from '../../dev/shell/manualSoundCard';
import {createAudioService} from '../../src/services/audio';
import {
  runExportJob,
  runFreezeJob,
  runImportJob,
  runRepairJob,
} from '../../src/services/audio/jobs';
import {createAudioStandIn} from '../standIns/audio';
import {pumpAudio} from '../support/pumpAudio';
import {createSine} from '../support/signals';
import {createTemporaryDirectory} from '../support/temporaryDirectories';
import {createClip, createProject, createTrack} from './support/project';

const STREAM_OPTIONS = {
  inputDeviceId: null,
  outputDeviceId: null,
  bufferFrames: 128,
  isInputEnabled: true,
  isFallbackInput: false,
};

const sampleRateHz = 48000;
const tone = createSine({seconds: 0.2});

describe.each([
  ['the JavaScript stand-in', createAudioStandIn],
  ['the real core', createDesktopShell],
])('the audio interface on %s', (_, createShell) => {
  let directory;
  let soundCard;
  let host;
  let audio;

  beforeEach(async () => {
    directory = createTemporaryDirectory();
    soundCard = createManualSoundCard({sampleRateHz});
    host = createShell({directory, soundCard});
    audio = createAudioService(host.shell);
    await host.controls.setAccessoryPlugged('usbInterface', true);
    await audio.start(STREAM_OPTIONS);
  });

  afterEach(async () => {
    await host.close();
    fs.rmSync(directory, {recursive: true});
  });

  const getPath = name => path.join(directory, name);
  const getTakes = () => [
    {trackIndex: 2, channelIndex: 0, filePath: getPath('take.wav')},
  ];
  const getNextEvent = name => new Promise(resolve => audio.on(name, resolve));
  const pumpTone = () => pumpAudio({audio, process: soundCard.process}, tone);

  const writeTone = () => {
    const filePath = getPath('tone.wav');
    writeWavFile(filePath, {channels: [tone], sampleRateHz});
    return filePath;
  };

  const createToneTrack = () =>
    createTrack({
      clips: [createClip({filePath: writeTone(), lengthSamples: tone.length})],
    });

  const recordTone = async endRecording => {
    const stopped = getNextEvent('recordingStopped');
    await audio.record({startFrame: 100, takes: getTakes()});
    await pumpTone();
    await endRecording();
    await pumpTone();
    return stopped;
  };

  test('setBuffer changes the route', async () => {
    expect(await audio.setBuffer(256)).toMatchObject({
      bufferFrames: 256,
      sampleRateHz,
      input: {channelCount: 2},
    });
  });

  test('a stream with a chain and an armed track sends level events', async () => {
    const chain = createEngineChain([{effectType: 'reverb'}]);
    await audio.setChain(chain);
    await audio.setMicModel({mic: null});
    await audio.arm({tracks: [{trackIndex: 0, channelIndex: 0, chain}]});
    soundCard.process([tone]);

    const {inputPeakDb, slotMeters} = await getNextEvent('level');

    expect(inputPeakDb).toBeGreaterThan(-20);
    expect(slotMeters).toHaveLength(4);
  });

  test.each([
    ['requested', () => audio.stopTransport()],
    [
      'deviceRemoved',
      () => host.controls.setAccessoryPlugged('usbInterface', false),
    ],
  ])(
    'a recording that ends as %s leaves a WAV of its length',
    async (reason, endRecording) => {
      const filePath = getPath('take.wav');
      const frameCount = tone.length;

      expect(await recordTone(endRecording)).toEqual({
        reason,
        positionFrame: 100 + frameCount,
        takes: [{trackIndex: 2, filePath, frameCount}],
      });
      expect(await audio.inspectFile({filePath})).toEqual({
        frameCount,
        channelCount: 1,
        sampleRateHz,
      });
      expect(await runRepairJob(audio, {filePath})).toMatchObject({frameCount});
    },
  );

  test('a punch ends by itself with the frames between its markers', async () => {
    const stopped = getNextEvent('recordingStopped');
    await audio.punch({
      startFrame: 0,
      inFrame: 1000,
      outFrame: 3000,
      endFrame: 4000,
      takes: getTakes(),
    });
    await pumpTone();

    expect(await stopped).toMatchObject({
      reason: 'finished',
      positionFrame: 4000,
      takes: [{frameCount: 2000}],
    });
  });

  test.each([
    [
      'freeze',
      options => runFreezeJob(audio, {...options, track: createToneTrack()}),
    ],
    [
      'importFile',
      options =>
        runImportJob(audio, {...options, uri: pathToFileURL(writeTone()).href}),
    ],
    [
      'export',
      options =>
        runExportJob(audio, {
          ...options,
          format: 'wav',
          project: createProject([createToneTrack()]),
        }),
    ],
  ])('%s writes a WAV of the length that it reports', async (_name, runJob) => {
    const filePath = getPath('result.wav');

    const {frameCount} = await runJob({filePath, sampleRateHz});

    expect(frameCount).toBeGreaterThan(0);
    expect(readWavFile(filePath).channels[0]).toHaveLength(frameCount);
  });

  test('loopRecord saves its lane as a WAV', async () => {
    const filePath = getPath('lane.wav');
    const saved = getNextEvent('loopLaneSaved');
    await audio.loopRecord({
      laneIndex: 0,
      filePath,
      maxLength: {bpm: 240, beatsPerBar: 2, lengthBars: 8},
    });
    soundCard.process([createSine({seconds: 0.6})]);
    await audio.stopLoopRecord();
    await pumpTone();

    expect(await saved).toMatchObject({filePath, errorCode: null});
    expect(readWavFile(filePath).sampleRateHz).toBe(sampleRateHz);
  });

  test('an M4A export of a centered track imports as not stereo', async () => {
    const mixPath = getPath('mix.m4a');
    await runExportJob(audio, {
      filePath: mixPath,
      format: 'm4a',
      project: createProject([createToneTrack()]),
    });

    const {frameCount, isStereo} = await runImportJob(audio, {
      uri: pathToFileURL(mixPath).href,
      filePath: getPath('song.wav'),
      sampleRateHz,
    });

    expect(frameCount).toBeGreaterThan(0);
    expect(isStereo).toBe(false);
  });

  test.each([
    [
      'fileMissing',
      () => audio.inspectFile({filePath: getPath('missing.wav')}),
    ],
    [
      'fileUnreadable',
      () => audio.probeFile(pathToFileURL(getPath('missing.wav')).href),
    ],
    [
      'streamUnavailable',
      () => audio.stop().then(() => audio.play({startFrame: 0})),
    ],
    ['transportBusy', () => recordTone(() => audio.play({startFrame: 0}))],
  ])('a failure rejects with the code %s', async (code, call) => {
    await expect(call()).rejects.toMatchObject({code});
  });
});
