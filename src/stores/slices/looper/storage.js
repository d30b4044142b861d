import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import uuid from 'react-native-uuid';
import {isLaneEmpty} from '../../../domain/looper';
import {
  readLoopLanes,
  writeLoopLanes,
} from '../../../services/database/loopRepository';
import {
  deleteUnreferencedFiles,
  resolveDocumentPath,
} from '../../../services/documentFiles';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {observeState, reportFailure, saveOnChange} from '../../lifecycle';
import {
  selectLanes,
  selectLoop,
  selectStoredLanes,
  selectVersions,
} from './selectors';
import {storedLanesRead} from '.';

export const LOOP_DIRECTORY = 'loops';

export const createLoopFilePath = () => `${LOOP_DIRECTORY}/${uuid.v4()}.wav`;

/** Has the core load the last of `versions`. A 'loopLaneLoaded' event follows. */
export const loadLaneAudio =
  ({index, versions}) =>
  (dispatch, getState, {audio, files}) =>
    audio.loadLoopLane({
      laneIndex: index,
      filePath: resolveDocumentPath(files, versions.at(-1).filePath),
      length: selectLoop(getState()),
    });

const deleteUnusedFiles =
  () =>
  (dispatch, getState, {database, files}) =>
    dispatch(
      reportFailure('Unused loops could not be removed from storage.', () =>
        deleteUnreferencedFiles(files, LOOP_DIRECTORY, async () =>
          map(
            [...selectVersions(getState()), ...(await readLoopLanes(database))],
            'filePath',
          ),
        ),
      ),
    );

const selectStoredFilePaths = createSelector([selectStoredLanes], lanes =>
  map(lanes, 'filePath'),
);

/** Writes the rows at once when a lane's file changes, and otherwise once the sliders rest. */
const saveLanesAutomatically =
  () =>
  (dispatch, getState, {database}) => {
    const enqueueWrite = createSerialQueue();
    let savedLanes = selectStoredLanes(getState());
    const writeChangedLanes = async () => {
      const lanes = selectStoredLanes(getState());
      if (!isEqual(lanes, savedLanes)) {
        await writeLoopLanes(database, lanes);
        savedLanes = lanes;
      }
    };
    const saveLanes = () =>
      dispatch(
        reportFailure('Your loop could not be saved.', () =>
          enqueueWrite(writeChangedLanes),
        ),
      );
    const saveFileChange = async () => {
      await saveLanes();
      await dispatch(deleteUnusedFiles());
    };

    dispatch(saveOnChange(selectStoredLanes, saveLanes, isEqual));
    return dispatch(
      observeState(selectStoredFilePaths, saveFileChange, isEqual),
    );
  };

/** Restores the stored loop and keeps it saved. If its rows cannot be read, they are left alone. */
export const startLoopStorage =
  () =>
  async (dispatch, getState, {audio, database, files}) => {
    await files.createDirectory(resolveDocumentPath(files, LOOP_DIRECTORY));
    dispatch(storedLanesRead(await readLoopLanes(database)));
    await dispatch(saveLanesAutomatically());
    // The core outlives an Android activity, so an empty lane can still hold an unsaved pass.
    await Promise.all(
      selectLanes(getState()).map(lane =>
        isLaneEmpty(lane)
          ? audio.clearLoopLane({laneIndex: lane.index})
          : dispatch(loadLaneAudio(lane)),
      ),
    );
  };
