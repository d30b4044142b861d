import fs from 'node:fs';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import {concatSignals} from '../../dev/samples';
import {readWavFile} from '../../dev/samples/wavFile';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {readLoopLanes} from '../../src/services/database/loopRepository';
import {selectAccess} from '../../src/stores/slices/entitlements/selectors';
import {
  selectLanes,
  selectStoredLanes,
  selectVersions,
} from '../../src/stores/slices/looper/selectors';
import {LOOP_DIRECTORY} from '../../src/stores/slices/looper/storage';
import {advanceLane} from '../../src/stores/slices/looper/thunks';
import {createTestPhone} from './createTestPhone';
import {launchStore} from './launchStore';
import {createSilence} from './signals';
import {waitUntil} from './waitUntil';

const POLL_INTERVAL_FRAMES = 48000;

/** As launchStore, with an empty live chain and the steps that the looper and tool tests share. */
export const launchLooper = async phoneToUse => {
  const app = await launchStore(phoneToUse);
  const {phone, dispatch, getState, resolvePath} = app;
  const {soundCard, hardware, services} = phone;
  const getFilePaths = () => map(selectStoredLanes(getState()), 'filePath');

  // Loads that the launch started are not counted here: they show as versions without peaks.
  const loadLane = jest.spyOn(services.audio, 'loadLoopLane');
  const handleLaneLoaded = jest.fn();
  services.audio.on('loopLaneLoaded', handleLaneLoaded);

  app.loadChain([]);

  /** Runs `input` through the app and resolves to the left output. */
  const processInput = async input => {
    const outputs = [];
    for (let start = 0; start < input.length; start += POLL_INTERVAL_FRAMES) {
      const block = input.subarray(start, start + POLL_INTERVAL_FRAMES);
      outputs.push(soundCard.process([block]).left);
      hardware.pollEvents();
      await yieldToEventLoop();
    }
    return concatSignals(...outputs);
  };

  const processSilence = seconds =>
    processInput(
      createSilence({seconds, sampleRateHz: soundCard.sampleRateHz}),
    );

  /** Resolves once every finished pass is in the database, and every lane is loaded. */
  const waitForStorage = () =>
    waitUntil(async () => {
      hardware.pollEvents();
      const rows = await readLoopLanes(services.database);
      return (
        handleLaneLoaded.mock.calls.length >= loadLane.mock.calls.length &&
        selectVersions(getState()).every(
          ({status, peaks}) =>
            status === 'failed' || (status === 'saved' && peaks.length > 0),
        ) &&
        isEqual(compact(map(rows, 'filePath')), compact(getFilePaths()))
      );
    });

  /** Presses the lane's switch before and after `input`. Resolves to the output in between. */
  const recordPass = async (laneIndex, input) => {
    await dispatch(advanceLane(laneIndex));
    const output = await processInput(input);
    await dispatch(advanceLane(laneIndex));
    return output;
  };

  return {
    ...app,
    processInput,
    processSilence,
    waitForStorage,
    recordPass,
    getLaneStates: () => map(selectLanes(getState()), 'state'),
    getLanePath: index => resolvePath(getFilePaths()[index]),
    readLane: index =>
      readWavFile(resolvePath(getFilePaths()[index])).channels[0],
    listFileNames: () => fs.readdirSync(resolvePath(LOOP_DIRECTORY)),

    /** Records a pass and plays one default bar, so that a one-bar pass ends at a lap's start. */
    savePass: async (laneIndex, input) => {
      await recordPass(laneIndex, input);
      await processSilence(2);
      await waitForStorage();
    },
  };
};

export const launchUnlockedLooper = async phoneOptions => {
  const app = await launchLooper(
    createTestPhone({ownedProductIds: ALL_PRODUCT_IDS, ...phoneOptions}),
  );
  await waitUntil(() => selectAccess(app.getState()).hasLooper);
  return app;
};
