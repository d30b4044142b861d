import {createSelector} from '@reduxjs/toolkit';
import debounce from 'lodash/debounce';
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
import {addCleanup, observeState, reportFailure} from '../../lifecycle';
import {
  selectLanes,
  selectLoop,
  selectStoredLanes,
  selectVersions,
} from './selectors';
import {storedLanesRead} from '.';

export const LOOP_DIRECTORY = 'loops';

const MIX_SAVE_DELAY_MS = 400;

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

export const restoreStoredLanes =
  () =>
  async (dispatch, getState, {database, files}) => {
    await files.createDirectory(resolveDocumentPath(files, LOOP_DIRECTORY));
    dispatch(storedLanesRead(await readLoopLanes(database)));
    await dispatch(deleteUnusedFiles());
    const lanes = selectLanes(getState()).filter(lane => !isLaneEmpty(lane));
    await dispatch(
      reportFailure('Your loop could not be opened.', () =>
        Promise.all(lanes.map(lane => dispatch(loadLaneAudio(lane)))),
      ),
    );
  };

const selectStoredFilePaths = createSelector([selectStoredLanes], lanes =>
  map(lanes, 'filePath'),
);

/** Writes the rows at once when a lane's file changes, and otherwise once the sliders rest. */
export const saveLanesAutomatically =
  () =>
  (dispatch, getState, {appState, database}) => {
    const scheduleSave = debounce(
      () =>
        dispatch(
          reportFailure('Your loop could not be saved.', () =>
            writeLoopLanes(database, selectStoredLanes(getState())),
          ),
        ),
      MIX_SAVE_DELAY_MS,
    );
    const saveFileChange = async () => {
      scheduleSave();
      await scheduleSave.flush();
      await dispatch(deleteUnusedFiles());
    };
    const observeChanges = (selector, onChange) =>
      dispatch(
        observeState(
          selector,
          (value, previousValue) => previousValue && onChange(),
          isEqual,
        ),
      );

    observeChanges(selectStoredLanes, scheduleSave);
    observeChanges(selectStoredFilePaths, saveFileChange);
    dispatch(
      addCleanup(appState.subscribe(scheduleSave.flush), scheduleSave.flush),
    );
  };
