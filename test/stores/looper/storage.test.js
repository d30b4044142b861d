import fs from 'node:fs';
import path from 'node:path';
import {PRODUCT_IDS} from '../../../src/domain/products';
import {selectAccess} from '../../../src/stores/slices/entitlements/selectors';
import {laneChanged} from '../../../src/stores/slices/looper';
import {selectLane} from '../../../src/stores/slices/looper/selectors';
import {
  advanceLane,
  clearLane,
  toggleLooperPlayback,
} from '../../../src/stores/slices/looper/thunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {launchLooper, launchUnlockedLooper} from '../../support/launchLooper';
import {getCents, measurePitchHz} from '../../support/measurePitch';
import {
  measureMaxSecondDifference,
  measurePeak,
} from '../../support/measurements';
import {
  convertToFrames,
  createImpulses,
  findOnsetFrames,
} from '../../support/onsets';
import {createSine} from '../../support/signals';
import {waitUntil} from '../../support/waitUntil';

let app;

const restartApp = async () => {
  app = await launchLooper(app.phone);
  await app.waitForStorage();
};

const playOnsetFrames = async seconds => {
  await app.dispatch(toggleLooperPlayback());
  return findOnsetFrames(await app.processSilence(seconds));
};

describe('with a saved loop', () => {
  beforeEach(async () => {
    app = await launchUnlockedLooper();
    await app.savePass(0, createImpulses(2, [0.25]));
  });

  test('every lane and overdub survives a restart, stopped', async () => {
    await app.savePass(0, createImpulses(2, [0.5]));
    await app.savePass(2, createImpulses(2, [1]));
    await restartApp();

    expect(app.getLaneStates()).toEqual([
      'stopped',
      'empty',
      'stopped',
      'empty',
    ]);
    expect(await playOnsetFrames(2)).toEqual(convertToFrames([0.25, 0.5, 1]));
  });

  test('volume and mute survive a restart', async () => {
    const changes = {index: 0, volume: 0.4, mute: true};
    app.dispatch(laneChanged(changes));
    await restartApp();
    expect(selectLane(app.getState(), 0)).toMatchObject(changes);
  });

  test('the loop keeps its own tempo after the metronome changes', async () => {
    await restartApp();
    app.dispatch(settingsChanged({metronomeBpm: 77}));
    expect(await playOnsetFrames(4)).toEqual(convertToFrames([0.25, 2.25]));
  });

  test('a kill in the middle of a save loses no earlier layer', async () => {
    const savedPath = app.getLanePath(0);
    const directory = path.dirname(savedPath);
    jest
      .spyOn(app.phone.services.database, 'runTransaction')
      .mockImplementation(() => new Promise(() => {}));
    await app.recordPass(0, createImpulses(1, [0.5]));
    await app.processSilence(0.1);
    await waitUntil(() => app.getLanePath(0) !== savedPath);
    fs.truncateSync(app.getLanePath(0), 1000);
    await restartApp();

    expect(await playOnsetFrames(2)).toEqual(convertToFrames([0.25]));
    expect(fs.readdirSync(directory)).toEqual([path.basename(savedPath)]);
  });

  test('a pass that cannot be saved says so, and plays on', async () => {
    const directory = path.dirname(app.getLanePath(0));
    fs.renameSync(directory, `${directory}-moved`);
    await app.savePass(0, createImpulses(2, [0.5]));

    expect(app.getLastMessage()).toMatch('Lane 1 was not saved');
    expect(findOnsetFrames(await app.processSilence(2))).toEqual(
      convertToFrames([0.25, 0.5]),
    );
  });

  test('a damaged file empties its own lane only, with a message', async () => {
    await app.savePass(1, createImpulses(2, [1]));
    fs.writeFileSync(app.getLanePath(0), 'not audio');
    await restartApp();

    expect(app.getLastMessage()).toBe(
      'Lane 1 could not be opened, because its audio file is damaged.',
    );
    expect(await playOnsetFrames(2)).toEqual(convertToFrames([1]));
  });

  test('a lane keeps its current file and eight for undo', async () => {
    for (let passCount = 0; passCount < 10; passCount++) {
      await app.savePass(0, createImpulses(0.1, []));
    }
    await waitUntil(() => app.listFileNames().length <= 9);
    expect(app.listFileNames()).toHaveLength(9);
  });

  test('the files of a cleared lane are deleted at the next launch', async () => {
    await app.dispatch(clearLane(0));
    await restartApp();
    expect(app.listFileNames()).toEqual([]);
  });

  test('a refund stops the loop and deletes nothing', async () => {
    await app.dispatch(advanceLane(1));
    await app.processInput(createImpulses(2, [1]));
    app.phone.storeControls.refund(PRODUCT_IDS.looper);
    await waitUntil(() => app.getLaneStates()[1] === 'stopped');
    expect(measurePeak(await app.processSilence(2))).toBe(0);
    await app.waitForStorage();

    await restartApp();
    app.phone.storeControls.grant(PRODUCT_IDS.looper);
    await waitUntil(() => selectAccess(app.getState()).hasLooper);
    expect(await playOnsetFrames(2)).toEqual(convertToFrames([0.25, 1]));
  });
});

test.each([
  [48000, 44100],
  [44100, 48000],
])(
  'a loop made at %i Hz plays at pitch and without a click at %i Hz',
  async (recordingRateHz, playbackRateHz) => {
    const soundCardOptions = {sampleRateHz: recordingRateHz};
    app = await launchUnlockedLooper({soundCardOptions});
    app.dispatch(settingsChanged({metronomeBpm: 131}));
    await app.savePass(0, createSine({seconds: 2, ...soundCardOptions}));
    soundCardOptions.sampleRateHz = playbackRateHz;
    await restartApp();
    await app.dispatch(toggleLooperPlayback());
    await waitUntil(async () => measurePeak(await app.processSilence(0.1)) > 0);
    const output = await app.processSilence(6);
    const pitchHz = measurePitchHz(output, playbackRateHz, {endSec: 1});

    expect(Math.abs(getCents(pitchHz, 220))).toBeLessThan(1);
    expect(measureMaxSecondDifference(output)).toBeLessThan(0.001);
  },
);
