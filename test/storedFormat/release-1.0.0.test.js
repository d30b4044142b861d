import fs from 'node:fs';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import {readWavFile} from '../../dev/samples/wavFile';
import {listEffectTypes} from '../../src/domain/chain';
import {getEffectProductId, PRODUCT_IDS} from '../../src/domain/products';
import {resolveDocumentPath} from '../../src/services/documentFiles';
import {
  selectManualOffsetMs,
  selectSourceMicId,
} from '../../src/stores/slices/audio/selectors';
import {selectProductStatus} from '../../src/stores/slices/entitlements/selectors';
import {selectLiveChain} from '../../src/stores/slices/live/selectors';
import {selectVersions} from '../../src/stores/slices/looper/selectors';
import {toggleLooperPlayback} from '../../src/stores/slices/looper/thunks';
import {
  selectCurrentPreset,
  selectFavoritePresets,
  selectUserPresets,
} from '../../src/stores/slices/presets/selectors';
import {exportMix} from '../../src/stores/slices/recorder/exportThunks';
import {selectProject} from '../../src/stores/slices/recorder/selectors';
import {launchStore} from '../support/launchStore';
import {measureToneDb} from '../support/measurements';
import {createSilence, sliceSeconds} from '../support/signals';
import {waitUntil} from '../support/waitUntil';
import {installFixture} from './support/fixtures';

// Every later release must pass these on the same fixture. Each tone was recorded at -20 dB.

let app;
beforeEach(async () => {
  app = await launchStore(await installFixture('1.0.0'));
});

const getReverbMix = () => selectLiveChain(app.getState()).slots[3].params.mix;

test('it opens with no notice and no missing file', () => {
  expect(app.notices).toEqual([]);
  expect(app.getState().recorder.missingFilePaths).toEqual([]);
});

test('the settings keep their values', () => {
  const state = app.getState();
  expect(state.settings).toMatchObject({
    inputDeviceId: 'builtInMic',
    outputDeviceId: 'headphones',
    inputGainDb: -3,
    bufferFrames: 256,
    routingOptions: ['mixWithOthers'],
    metronomeBpm: 93,
    beatsPerBar: 3,
    songKey: {key: 9, scale: 2},
  });
  expect(selectSourceMicId(state)).toBe('headset');
  expect(selectManualOffsetMs(state)).toBe(12);
  expect(state.tools.clickVolume).toBe(55);
});

test.each([
  [PRODUCT_IDS.studio, 'owned'],
  [PRODUCT_IDS.recorder, 'included'],
  [PRODUCT_IDS.micModeling, 'shared'],
  [getEffectProductId('choir'), 'owned'],
  [getEffectProductId('morph'), 'locked'],
])('offline, %s is %s', (productId, expectedStatus) => {
  expect(selectProductStatus(app.getState(), productId)).toBe(expectedStatus);
});

test('the presets hold all twelve effects', () => {
  const slots = selectUserPresets(app.getState()).flatMap(
    preset => preset.chain.slots,
  );
  expect(new Set(listEffectTypes(slots)).size).toBe(12);
});

test('the loaded preset keeps its values', () => {
  expect(selectCurrentPreset(app.getState())).toMatchObject({
    name: 'Warm',
    chain: {
      slots: [
        {effectType: 'pitchFix', params: {key: 2, scale: 1, speed: 15}},
        {effectType: 'choir', params: {voices: 2, interval1: -5}},
        {effectType: 'delay', bypass: true, params: {sync: 2}},
        {effectType: 'reverb', params: {mix: 33}},
      ],
      micModelId: 'longDistance',
      micSettings: {distanceCm: 8, lowCutHz: 60, drive: 40},
    },
  });
});

test('the working chain keeps its unsaved edit', () => {
  expect(getReverbMix()).toBe(44);
});

test('the favorites refer to factory and user presets', () => {
  expect(map(selectFavoritePresets(app.getState()), 'name')).toEqual([
    'Velvet Ballad',
    'Hard Tune',
    undefined,
    'Warm',
  ]);
});

test.each([
  ['switch', [0x99, 36, 100], 33],
  ['knob', [0xb0, 11, 127], 100],
])('the mapped MIDI %s works', (controlName, bytes, expectedMix) => {
  app.phone.hardware.sendMidi('pedal', bytes);
  expect(getReverbMix()).toBe(expectedMix);
});

test('the project keeps its values', () => {
  expect(selectProject(app.getState())).toMatchObject({
    name: 'Café 歌',
    bpm: 120,
    sampleRate: 48000,
    loopRegion: {startFrame: 4800, endFrame: 19200},
    isLoopEnabled: true,
    punchRegion: {startFrame: 9600, endFrame: 16800},
    isPunchEnabled: false,
    tracks: [
      {name: 'Track 1', armed: false, frozen: false},
      {name: 'Harmony', armed: true, frozen: true, volume: 0.5, pan: -0.5},
    ],
    backingTrack: {name: 'Band', durationSec: 0.5, voiceCancelled: true},
  });
});

test('the punch keeps its clips and crossfades', () => {
  const {clips} = selectProject(app.getState()).tracks[0];
  expect(sortBy(clips, 'startSample')).toMatchObject([
    {startSample: 0, lengthSamples: 10080, offsetSamples: 0},
    {
      startSample: 9600,
      lengthSamples: 7200,
      offsetSamples: 0,
      fades: [
        {direction: 'in', offsetSamples: 0, lengthSamples: 480},
        {direction: 'out', offsetSamples: 6720, lengthSamples: 480},
      ],
    },
    {startSample: 16320, lengthSamples: 7680, offsetSamples: 16320},
  ]);
});

describe('the exported project', () => {
  const measureExportDb = async (frequencyHz, startSec) => {
    await app.dispatch(exportMix('wav'));
    const [left] = readWavFile(
      app.phone.services.share.shareFile.mock.lastCall[0].path,
    ).channels;
    return measureToneDb(
      sliceSeconds(left, startSec, startSec + 0.1),
      frequencyHz,
    );
  };

  test.each([
    ['the take before the punch', 300, 0.05, -20],
    ['the punch', 500, 0.22, -20],
    ['the take after the punch', 300, 0.37, -20],
    ['the side of the backing track', 1100, 0.22, -26],
  ])('has %s', async (description, frequencyHz, startSec, expectedDb) => {
    expect(await measureExportDb(frequencyHz, startSec)).toBeCloseTo(
      expectedDb,
      1,
    );
  });

  test.each([
    ['the take under the punch', 300],
    ['the cancelled voice', 900],
  ])('lacks %s', async (description, frequencyHz) => {
    expect(await measureExportDb(frequencyHz, 0.22)).toBeLessThan(-70);
  });

  test('plays the frozen track from its rendered file', async () => {
    const {clips, frozenFilePath} = selectProject(app.getState()).tracks[1];
    const {files} = app.phone.services;
    const [frozenLeft] = readWavFile(
      resolveDocumentPath(files, frozenFilePath),
    ).channels;
    fs.rmSync(resolveDocumentPath(files, clips[0].filePath));

    expect(await measureExportDb(700, 0.22)).toBeCloseTo(
      measureToneDb(sliceSeconds(frozenLeft, 0.22, 0.32), 700) - 6,
      1,
    );
  });
});

test('the loop keeps its values', () => {
  expect(app.getState().looper).toMatchObject({
    loop: {bpm: 240, beatsPerBar: 2, lengthBars: 1},
    lanes: [
      {state: 'empty'},
      {state: 'stopped', volume: 0.5},
      {state: 'empty'},
      {state: 'empty'},
    ],
  });
});

test.each([400, 600])('the loop plays its %i Hz layer', async frequencyHz => {
  await waitUntil(() => selectVersions(app.getState())[0].peaks.length > 0);
  await app.dispatch(toggleLooperPlayback());

  const {left} = app.phone.soundCard.process([createSilence()]);

  expect(measureToneDb(sliceSeconds(left, 0.6, 0.9), frequencyHz)).toBeCloseTo(
    -26,
    1,
  );
});
