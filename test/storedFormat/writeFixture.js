import fs from 'node:fs';
import path from 'node:path';
import {writeWavFile} from '../../dev/samples/wavFile';
import {version} from '../../package.json';
import {chainSchema} from '../../src/domain/chain';
import {getEffectProductId, PRODUCT_IDS} from '../../src/domain/products';
import {chainEdited, presetLoaded} from '../../src/stores/actions';
import {
  setManualOffset,
  setSourceMic,
} from '../../src/stores/slices/audio/thunks';
import {restorePurchases} from '../../src/stores/slices/entitlements/thunks';
import {laneChanged} from '../../src/stores/slices/looper';
import {saveMapping} from '../../src/stores/slices/midi/thunks';
import {
  assignFavorite,
  savePreset,
} from '../../src/stores/slices/presets/thunks';
import {
  backingTrackChanged,
  projectChanged,
  trackChanged,
} from '../../src/stores/slices/recorder';
import {freezeTrack} from '../../src/stores/slices/recorder/freezing';
import {importBackingTrack} from '../../src/stores/slices/recorder/importThunks';
import {addTrack} from '../../src/stores/slices/recorder/trackThunks';
import {settingsChanged} from '../../src/stores/slices/settings';
import {toolsChanged} from '../../src/stores/slices/tools';
import {convertPathToFileUri} from '../../src/utils/fileUri';
import {launchLooper} from '../support/launchLooper';
import {createTestPhone} from '../support/createTestPhone';
import {createRegionSec, launchRecorder} from '../support/launchRecorder';
import {launchStore} from '../support/launchStore';
import {createSine} from '../support/signals';
import {
  connectDatabaseFile,
  DATABASE_FILE_NAME,
  DOCUMENTS_DIRECTORY_NAME,
  getFixtureDirectory,
  SETTINGS_FILE_NAME,
} from './support/fixtures';

// Not part of `npm test`. docs/storage.md gives the command, which is run once for a release.

const createTone = frequencyHz =>
  createSine({frequencyHz, amplitude: 0.1, seconds: 0.5});

const buyUnlocks = async ({phone, dispatch}) => {
  const {grant, refund, micApp} = phone.storeControls;
  [
    PRODUCT_IDS.studio,
    PRODUCT_IDS.looper,
    ...['choir', 'morph'].map(getEffectProductId),
  ].forEach(grant);
  micApp.buy();
  await dispatch(restorePurchases());
  refund(getEffectProductId('morph'));
  await dispatch(restorePurchases());
};

const recordProject = async app => {
  const {dispatch, phone} = app;
  await app.recordTake(createTone(300));
  dispatch(
    projectChanged({
      name: 'Café 歌',
      punchRegion: createRegionSec(0.2, 0.35),
      isPunchEnabled: true,
    }),
  );
  await app.recordTake(createTone(500));
  dispatch(
    projectChanged({
      isPunchEnabled: false,
      loopRegion: createRegionSec(0.1, 0.4),
      isLoopEnabled: true,
    }),
  );

  await dispatch(addTrack());
  await app.recordTake(createTone(700));
  const trackId = app.getTrack(1).id;
  dispatch(
    chainEdited({
      trackId,
      edit: {type: 'setEffect', index: 0, effectType: 'compressor'},
    }),
  );
  dispatch(trackChanged({trackId, name: 'Harmony', volume: 0.5, pan: -0.5}));
  await dispatch(freezeTrack(trackId));

  const songPath = path.join(phone.installation.directory, 'Song.wav');
  const [voice, guitar] = [900, 1100].map(createTone);
  writeWavFile(songPath, {
    channels: [voice.map((sample, frame) => sample + guitar[frame]), voice],
    sampleRateHz: 48000,
  });
  await dispatch(
    importBackingTrack({uri: convertPathToFileUri(songPath), name: 'Band'}),
  );
  dispatch(
    backingTrackChanged({
      sourceUri: 'content://songs/1',
      voiceCancelled: true,
      volume: 0.5,
    }),
  );
};

const recordLoop = async ({dispatch, savePass}) => {
  dispatch(settingsChanged({metronomeBpm: 240, beatsPerBar: 2}));
  await savePass(1, createTone(400));
  await savePass(1, createTone(600));
  dispatch(laneChanged({index: 1, volume: 0.5}));
};

const configureLive = async ({dispatch, getState}) => {
  const chain = chainSchema.parse({
    slots: [
      {effectType: 'pitchFix', params: {key: 2, scale: 1, speed: 15}},
      {effectType: 'choir', params: {voices: 2, interval1: -5}},
      {effectType: 'delay', bypass: true, params: {sync: 2}},
      {effectType: 'reverb', params: {mix: 33}},
    ],
    micModelId: 'longDistance',
    micSettings: {distanceCm: 8, lowCutHz: 60, drive: 40},
  });
  const otherEffectTypesByName = {
    Polish: ['deEsser', 'eq', 'compressor', 'double'],
    Swirl: ['morph', 'chorus', 'phaser', 'envelopeFilter'],
  };
  for (const [name, effectTypes] of Object.entries(otherEffectTypesByName)) {
    const slots = effectTypes.map(effectType => ({effectType}));
    dispatch(presetLoaded({presetId: null, chain: chainSchema.parse({slots})}));
    await dispatch(savePreset(name));
  }
  dispatch(presetLoaded({presetId: null, chain}));
  await dispatch(savePreset('Warm'));
  await dispatch(
    assignFavorite({slot: 4, presetId: getState().settings.lastPresetId}),
  );
  await dispatch(assignFavorite({slot: 3, presetId: null}));
  dispatch(
    chainEdited({edit: {type: 'setParam', index: 3, name: 'mix', value: 44}}),
  );

  await dispatch(
    saveMapping({
      id: 'switch',
      message: 'note',
      channel: 10,
      number: 36,
      target: 'favorite:4',
      pedalKind: 'momentary',
    }),
  );
  await dispatch(
    saveMapping({
      id: 'knob',
      message: 'cc',
      channel: 1,
      number: 11,
      target: 'knob:reverb:mix',
      pedalKind: null,
    }),
  );

  dispatch(setSourceMic('headset'));
  dispatch(setManualOffset(12));
  dispatch(
    settingsChanged({
      inputDeviceId: 'builtInMic',
      outputDeviceId: 'headphones',
      inputGainDb: -3,
      bufferFrames: 256,
      routingOptions: ['mixWithOthers'],
      metronomeBpm: 93,
      beatsPerBar: 3,
      songKey: {key: 9, scale: 2},
    }),
  );
  dispatch(toolsChanged({clickVolume: 55}));
};

test(`write the fixture of ${version}`, async () => {
  const outputDirectory = getFixtureDirectory(version);
  expect(fs.existsSync(outputDirectory)).toBe(false);
  const phone = createTestPhone();
  connectDatabaseFile(phone);
  const {connection, directory, settingsStorage} = phone.installation;

  for (const [launchApp, createData] of [
    [launchStore, buyUnlocks],
    [launchRecorder, recordProject],
    [launchLooper, recordLoop],
    [launchStore, configureLive],
  ]) {
    await createData(await launchApp(phone));
    await phone.setForeground(false);
  }
  await phone.stopProcess();
  await connection.execAsync('VACUUM');

  for (const name of [DATABASE_FILE_NAME, DOCUMENTS_DIRECTORY_NAME]) {
    fs.cpSync(path.join(directory, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  const values = Object.fromEntries(settingsStorage.setItem.mock.calls);
  fs.writeFileSync(
    path.join(outputDirectory, SETTINGS_FILE_NAME),
    `${JSON.stringify(values, null, 2)}\n`,
  );
});
