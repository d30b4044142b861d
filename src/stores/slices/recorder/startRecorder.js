import {createSelector} from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import {shallowEqual} from 'react-redux';
import {hasClips, isFollowingLive} from '../../../domain/recorder/project';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {
  addCleanup,
  observeState,
  reportFailure,
  saveOnChange,
} from '../../lifecycle';
import {selectEffectiveLiveChain} from '../live/selectors';
import {selectTempoBpm} from '../tools/selectors';
import {queueSave} from './actionQueue';
import {manageFreezing} from './freezing';
import {loadLaunchProject} from './projectThunks';
import {handleRecordingStopped} from './recording';
import {
  selectEndFrame,
  selectOwnsMonitor,
  selectPositionFrame,
  selectProject,
  selectReferencedFilePaths,
} from './selectors';
import {cleanUpFiles, RECORDER_DIRECTORY} from './storage';
import {syncEngine} from './syncEngine';
import {handlePlaybackStopped} from './transportThunks';
import {
  fileFoundMissing,
  liveChainFollowed,
  projectChanged,
  recorderStateChanged,
} from '.';

const selectProjectAndFilePaths = createSelector(
  [selectProject, selectReferencedFilePaths],
  (project, filePaths) => [project, ...filePaths],
);

/** Saves, and removes the files that are no longer needed, once the controls have come to rest. */
const saveAutomatically = () => dispatch => {
  let needsCleanUp = false;
  const saveAndCleanUp = async () => {
    await dispatch(queueSave());
    if (needsCleanUp) {
      needsCleanUp = false;
      await dispatch(cleanUpFiles());
    }
  };

  dispatch(
    observeState(selectReferencedFilePaths, (paths, previousPaths) => {
      needsCleanUp ||= difference(previousPaths, paths).length > 0;
    }),
  );
  dispatch(
    saveOnChange(selectProjectAndFilePaths, saveAndCleanUp, shallowEqual),
  );
};

const selectChainToFollow = state => {
  const chain = selectEffectiveLiveChain(state);
  const isOutdated = track =>
    isFollowingLive(track) && !isEqual(track.chain, chain);
  return selectOwnsMonitor(state) &&
    selectProject(state).tracks.some(isOutdated)
    ? chain
    : null;
};

const selectTempoToFollow = state => {
  const bpm = selectTempoBpm(state);
  const project = selectProject(state);
  const isOutdated = project.bpm !== bpm && !project.tracks.some(hasClips);
  return selectOwnsMonitor(state) && isOutdated ? bpm : null;
};

/** Gives empty tracks Live's chain, and a project without takes the metronome's tempo. */
const followLive = () => dispatch => {
  dispatch(
    observeState(
      selectChainToFollow,
      chain => chain && dispatch(liveChainFollowed(chain)),
    ),
  );
  dispatch(
    observeState(
      selectTempoToFollow,
      bpm => bpm && dispatch(projectChanged({bpm})),
    ),
  );
};

// After an undone take, the next one starts where the audio now ends and leaves no gap.
const keepPlayheadInProject = () => (dispatch, getState) =>
  dispatch(
    observeState(selectEndFrame, endFrame => {
      if (selectPositionFrame(getState()) > endFrame) {
        dispatch(recorderStateChanged({positionFrame: endFrame}));
      }
    }),
  );

export const startRecorder =
  () =>
  async (dispatch, getState, {audio, files}) => {
    await dispatch(
      reportFailure('The recorder cannot store audio.', () =>
        files.createDirectory(resolveDocumentPath(files, RECORDER_DIRECTORY)),
      ),
    );
    await dispatch(loadLaunchProject());
    await dispatch(queueSave());
    await dispatch(cleanUpFiles());

    const documentsPrefix = resolveDocumentPath(files, '');
    dispatch(
      addCleanup(
        audio.on('playbackStopped', () => dispatch(handlePlaybackStopped())),
        audio.on('recordingStopped', event =>
          dispatch(handleRecordingStopped(event)),
        ),
        audio.on('fileUnavailable', ({filePath}) =>
          dispatch(fileFoundMissing(filePath.slice(documentsPrefix.length))),
        ),
      ),
    );
    dispatch(followLive());
    dispatch(keepPlayheadInProject());
    dispatch(saveAutomatically());
    dispatch(manageFreezing());
    await dispatch(syncEngine());
  };
