import fs from 'node:fs';
import path from 'node:path';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {listClipFilePaths} from '../../../src/domain/recorder/project';
import {
  selectBackgroundMode,
  selectHasInput,
} from '../../../src/stores/slices/audio/selectors';
import {selectAccess} from '../../../src/stores/slices/entitlements/selectors';
import {selectStoredLanes} from '../../../src/stores/slices/looper/selectors';
import {stopLooper} from '../../../src/stores/slices/looper/thunks';
import {selectProject} from '../../../src/stores/slices/recorder/selectors';
import {stopTransport} from '../../../src/stores/slices/recorder/transportThunks';
import {settingsChanged} from '../../../src/stores/slices/settings';
import {stopTools} from '../../../src/stores/slices/tools/thunks';
import {expectNoErrors} from './invariants';

// More than a header and the one write that the header may not count yet.
const MIN_RECOVERABLE_TAKE_BYTES = 10000;

const selectUserData = state => ({
  project: {
    ...selectProject(state),
    tracks: selectProject(state).tracks.map(track => ({
      ...track,
      clips: sortBy(track.clips, 'id'),
    })),
  },
  lanes: selectStoredLanes(state),
  presets: sortBy(state.presets.userPresets, 'id'),
  favoriteIds: state.presets.favoriteIds,
  mappings: state.midi.mappings,
  access: selectAccess(state),
  chain: state.live.chain,
  settings: omit(state.settings, '_persist'),
});

/** Ends every fault, stops all sound, and waits until the app is idle with its microphone open. */
const stopAndWaitUntilIdle = async session => {
  const {phone, dispatch, advanceUntil, pendingActions} = session;
  session.setDiskFull(false);
  phone.hardware.setFreeBytes(null);
  phone.permissionStatuses.microphone = 'granted';
  await phone.setForeground(true);
  await phone.hardware.setCallActive(false);
  await advanceUntil(() => pendingActions.size === 0);
  dispatch(settingsChanged({monitorOn: false}));
  dispatch(stopTools());
  await Promise.all([dispatch(stopTransport()), dispatch(stopLooper())]);
  await advanceUntil(state => selectBackgroundMode(state) === 'none');
  await advanceUntil(selectHasInput);
  await advanceUntil(state => isEmpty(state.recorder.jobs));

  expect([...session.uncommittedTakePaths]).toEqual([]);
  expectNoErrors(session);
};

/** The system ends an idle app in the background, and the next launch is offline. */
export const restartAndCheckData = async session => {
  const {phone} = session;
  await stopAndWaitUntilIdle(session);
  await phone.setForeground(false);
  await phone.services.database.open();
  const expectedData = selectUserData(session.getState());

  await session.kill();
  phone.isOnline = false;
  await session.launch();
  phone.isOnline = true;

  expect(selectUserData(session.getState())).toEqual(expectedData);
};

export const killAndCheckRecovery = async session => {
  const {pendingTakes} = selectProject(session.getState());

  await session.kill();
  const documentsPath = path.join(
    session.phone.installation.directory,
    'documents',
  );
  const expectedPaths = pendingTakes
    .map(take => take.filePath)
    .filter(
      filePath =>
        fs.statSync(path.join(documentsPath, filePath), {throwIfNoEntry: false})
          ?.size > MIN_RECOVERABLE_TAKE_BYTES,
    );
  await session.launch();

  const project = selectProject(session.getState());
  expect(project.pendingTakes).toEqual([]);
  expect(listClipFilePaths(project.tracks)).toEqual(
    expect.arrayContaining(expectedPaths),
  );
};
