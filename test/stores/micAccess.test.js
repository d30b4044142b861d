import {concatSignals} from '../../dev/samples';
import {chainSchema} from '../../src/domain/chain';
import {chainEdited, presetLoaded} from '../../src/stores/actions';
import {selectAccess} from '../../src/stores/slices/entitlements/selectors';
import {selectLiveChain} from '../../src/stores/slices/live/selectors';
import {selectUserPresets} from '../../src/stores/slices/presets/selectors';
import {
  assignFavorite,
  recallFavorite,
  savePreset,
} from '../../src/stores/slices/presets/thunks';
import {freezeTrack} from '../../src/stores/slices/recorder/freezing';
import {settingsChanged} from '../../src/stores/slices/settings';
import {launchRecorder} from '../support/launchRecorder';
import {measureMaxDifference, measureRmsDb} from '../support/measurements';
import {createSine, sliceSeconds} from '../support/signals';
import {waitUntil} from '../support/waitUntil';

const TELEPHONE_CHAIN = chainSchema.parse({
  slots: [],
  micModelId: 'longDistance',
  micSettings: {distanceCm: 8, lowCutHz: 60, drive: 40},
});

const LOW_TONE = createSine({frequencyHz: 100});

/** The telephone model takes over 20 dB off LOW_TONE. */
const isModeled = output =>
  measureRmsDb(sliceSeconds(output, 0.5, 0.9)) < measureRmsDb(LOW_TONE) - 20;

let app;

const isLiveModeled = async () =>
  isModeled((await app.pumpInput(LOW_TONE)).left);

const setShared = async isShared => {
  app.phone.storeControls.micApp[isShared ? 'buy' : 'refund']();
  await app.phone.setForeground(true);
  await waitUntil(
    () => selectAccess(app.getState()).hasMicModeling === isShared,
  );
};

beforeEach(async () => {
  app = await launchRecorder();
  await setShared(true);
  app.dispatch(presetLoaded({presetId: null, chain: TELEPHONE_CHAIN}));
  app.dispatch(settingsChanged({monitorOn: true}));
});

test('the live chain loses its mic with the unlock and gets it back', async () => {
  await setShared(false);
  expect(await isLiveModeled()).toBe(false);
  await setShared(true);
  expect(await isLiveModeled()).toBe(true);
});

test('a favorite keeps its mic and settings while locked, but sounds dry', async () => {
  await app.dispatch(savePreset('Call'));
  const [{id: presetId}] = selectUserPresets(app.getState());
  await app.dispatch(assignFavorite({slot: 1, presetId}));
  app.dispatch(chainEdited({edit: {type: 'setMicModel', micModelId: null}}));
  await setShared(false);

  await app.dispatch(recallFavorite(1));

  expect(selectLiveChain(app.getState())).toEqual(TELEPHONE_CHAIN);
  expect(await isLiveModeled()).toBe(false);
});

test('a frozen track exports without its mic while locked, and with it afterwards', async () => {
  await app.recordTake(LOW_TONE);
  await app.dispatch(freezeTrack(app.getTrack().id));

  await setShared(false);
  expect(isModeled(await app.exportSamples())).toBe(false);
  await setShared(true);
  expect(isModeled(await app.exportSamples())).toBe(true);
});

test('losing the unlock does not disturb a take in progress', async () => {
  await app.startTake(LOW_TONE);
  await setShared(false);

  expect(await isLiveModeled()).toBe(true);
  await app.stopTake();

  const take = app.readFile(app.getTrack().clips[0].filePath);
  expect(measureMaxDifference(take, concatSignals(LOW_TONE, LOW_TONE))).toBe(0);
});
