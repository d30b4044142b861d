import fs from 'node:fs';
import {getEffectProductId} from '../../../src/domain/products';
import {chainEdited} from '../../../src/stores/actions';
import {
  projectChanged,
  recorderStateChanged,
  trackChanged,
} from '../../../src/stores/slices/recorder';
import {deleteSelection} from '../../../src/stores/slices/recorder/editThunks';
import {
  AUTO_FREEZE_DELAY_MS,
  freezeTrack,
} from '../../../src/stores/slices/recorder/freezing';
import {
  createRegionSec,
  launchRecorder,
  launchUnlockedRecorder,
} from '../../support/launchRecorder';
import {measureMaxDifference} from '../../support/measurements';
import {countFrames, createSine} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

let app;
let trackId;
const editChain = edit => app.dispatch(chainEdited({trackId, edit}));
const setDelayParam = (name, value) =>
  editChain({type: 'setParam', index: 0, name, value});
const waitForFrozenFileRemoval = () =>
  waitUntil(() => app.listFileNames().length === 1);

beforeEach(async () => {
  app = await launchUnlockedRecorder();
  await app.recordTake(createSine());
  trackId = app.getTrack().id;
  app.dispatch(recorderStateChanged({editingTrackId: trackId}));
  editChain({type: 'setEffect', index: 0, effectType: 'delay'});
  editChain({type: 'setEffect', index: 1, effectType: 'eq'});
  setDelayParam('sync', 3);
});

test('acceptance 8: a parameter change clears the frozen flag and removes the file', async () => {
  await app.dispatch(freezeTrack(trackId));
  const {frozen, frozenFilePath} = app.getTrack();
  expect(frozen).toBe(true);
  expect(app.readFile(frozenFilePath).length).toBeGreaterThan(countFrames(1));

  setDelayParam('mix', 50);

  expect(app.getTrack()).toMatchObject({frozen: false, frozenFilePath: null});
  await waitUntil(() => !fs.existsSync(app.resolvePath(frozenFilePath)));
});

test('a frozen track sounds as it did live', async () => {
  const live = await app.exportSamples();

  await app.dispatch(freezeTrack(trackId));

  expect(measureMaxDifference(await app.exportSamples(), live)).toBeLessThan(
    1e-6,
  );
});

test.each([
  [
    'a clip edit',
    () =>
      app.dispatch(deleteSelection({trackId, region: createRegionSec(0, 0.5)})),
  ],
  ['a tempo change', () => app.dispatch(projectChanged({bpm: 80}))],
  ['a refund', () => app.phone.storeControls.refund(getEffectProductId('eq'))],
])('%s unfreezes the track', async (_, change) => {
  await app.dispatch(freezeTrack(trackId));

  await change();

  await waitForFrozenFileRemoval();
  expect(app.getTrack().frozen).toBe(false);
});

test('a track stays frozen through a mix change and a restart', async () => {
  await app.dispatch(freezeTrack(trackId));
  app.dispatch(trackChanged({trackId, volume: 0.5, pan: 1}));

  const {getTrack} = await launchRecorder(app.phone);

  expect(getTrack()).toMatchObject({frozen: true, volume: 0.5});
});

test('a track whose frozen file is gone opens unfrozen', async () => {
  await app.dispatch(freezeTrack(trackId));
  fs.rmSync(app.resolvePath(app.getTrack().frozenFilePath));

  const {getTrack} = await launchRecorder(app.phone);

  expect(getTrack().frozen).toBe(false);
});

test('a change during a freeze discards it', async () => {
  const freeze = app.dispatch(freezeTrack(trackId));

  setDelayParam('mix', 50);
  await freeze;

  expect(app.getTrack().frozen).toBe(false);
  await waitForFrozenFileRemoval();
});

describe('automatic freezing', () => {
  let freezeCommand;
  const closeEditor = () =>
    app.dispatch(recorderStateChanged({editingTrackId: null}));
  beforeEach(() => {
    freezeCommand = jest.spyOn(app.phone.services.audio, 'freeze');
    app.phone.hardware.setFreeBytes(5e9);
    jest.useFakeTimers();
  });
  afterEach(() => jest.useRealTimers());

  test('starts 10 s after the editor closes', async () => {
    await jest.advanceTimersByTimeAsync(2 * AUTO_FREEZE_DELAY_MS);
    closeEditor();
    await jest.advanceTimersByTimeAsync(AUTO_FREEZE_DELAY_MS - 1);
    expect(freezeCommand).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    jest.useRealTimers();
    await waitUntil(() => app.getTrack().frozen);
  });

  test('leaves scarce storage to the takes', async () => {
    app.phone.hardware.setFreeBytes(300e6);

    closeEditor();
    await jest.advanceTimersByTimeAsync(AUTO_FREEZE_DELAY_MS);

    expect(freezeCommand).not.toHaveBeenCalled();
  });
});
