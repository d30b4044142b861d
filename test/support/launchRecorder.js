import fs from 'node:fs';
import {readWavFile} from '../../dev/samples/wavFile';
import {ALL_PRODUCT_IDS} from '../../src/domain/products';
import {selectAccess} from '../../src/stores/slices/entitlements/selectors';
import {exportMix} from '../../src/stores/slices/recorder/exportThunks';
import {
  selectIsRecording,
  selectProject,
} from '../../src/stores/slices/recorder/selectors';
import {RECORDER_DIRECTORY} from '../../src/stores/slices/recorder/storage';
import {
  stopTransport,
  toggleRecording,
} from '../../src/stores/slices/recorder/transportThunks';
import {createTestPhone} from './createTestPhone';
import {launchStore} from './launchStore';
import {pumpAudio} from './pumpAudio';
import {countFrames, createSilence} from './signals';
import {waitUntil} from './waitUntil';

export const createRegionSec = (startSec, endSec) => ({
  startFrame: countFrames(startSec),
  endFrame: countFrames(endSec),
});

/** As launchStore, with the steps that the recorder's tests share. */
export const launchRecorder = async phoneToUse => {
  const app = await launchStore(phoneToUse);
  const {phone, dispatch, getState, resolvePath} = app;
  const {audio, share} = phone.services;

  // Takes get Live's chain, and an empty one lets tests compare samples.
  app.loadChain([]);

  const getProject = () => selectProject(getState());
  const pumpInput = input =>
    pumpAudio({audio, process: phone.soundCard.process}, input);
  const waitForTakeEnd = () => waitUntil(() => !selectIsRecording(getState()));

  const startTake = async input => {
    await dispatch(toggleRecording());
    return pumpInput(input);
  };

  const stopTake = async () => {
    await dispatch(stopTransport());
    await pumpInput(createSilence({seconds: 0.1}));
    await waitForTakeEnd();
  };

  return {
    ...app,
    getProject,
    pumpInput,
    waitForTakeEnd,
    startTake,
    stopTake,
    getTrack: (index = 0) => getProject().tracks[index],
    listFileNames: () => fs.readdirSync(resolvePath(RECORDER_DIRECTORY)),
    readFile: relativePath =>
      readWavFile(resolvePath(relativePath)).channels[0],

    recordTake: async input => {
      await startTake(input);
      await stopTake();
    },

    /** Resolves to the left channel of the shared WAV file. */
    exportSamples: async () => {
      await dispatch(exportMix('wav'));
      return readWavFile(share.shareFile.mock.lastCall[0].path).channels[0];
    },
  };
};

export const launchUnlockedRecorder = async phoneOptions => {
  const app = await launchRecorder(
    createTestPhone({ownedProductIds: ALL_PRODUCT_IDS, ...phoneOptions}),
  );
  await waitUntil(() => selectAccess(app.getState()).hasStudioEditor);
  return app;
};
