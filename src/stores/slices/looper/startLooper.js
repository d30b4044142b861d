import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import some from 'lodash/some';
import {
  getLaneName,
  isLaneRunning,
  MAX_LOOP_MINUTES,
} from '../../../domain/looper';
import {createRecordingStopNotice} from '../../../domain/recorder/messages';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {noticeShown} from '../../actions';
import {addCleanup, observeState, reportFailure} from '../../lifecycle';
import {observeAudioActivity} from '../audio/thunks';
import {selectAccess} from '../entitlements/selectors';
import {queueLooperAction} from './actionQueue';
import {
  selectIsLoopRunning,
  selectLane,
  selectLanes,
  selectVersions,
} from './selectors';
import {startLoopStorage} from './storage';
import {stopLooper} from './thunks';
import {laneChanged, passEnded, versionChanged} from '.';

const LIMIT_NOTICE = {
  kind: 'info',
  message: `A loop can be at most ${MAX_LOOP_MINUTES} minutes long, so it closed by itself.`,
};

const FILE_ERROR_CAUSES = {
  diskFull: 'storage is full',
  writeFailed: 'storage could not be written',
  fileMissing: 'its audio file is missing',
  fileDamaged: 'its audio file is damaged',
};

const handlePassEnded = event => dispatch => {
  const {reason, lengthBars} = event;
  dispatch(passEnded(event));
  const notice =
    reason === 'limitReached'
      ? LIMIT_NOTICE
      : createRecordingStopNotice({reason, hasAudio: lengthBars > 0});
  if (notice) {
    dispatch(noticeShown(notice));
  }
};

const applyFileResult =
  ({errorCode, peaks, ...location}, describeFailure) =>
  dispatch => {
    const status = errorCode ? 'failed' : 'saved';
    dispatch(versionChanged({...location, changes: {status, peaks}}));
    if (errorCode) {
      const failure = describeFailure(FILE_ERROR_CAUSES[errorCode]);
      const message = `${getLaneName(location)} ${failure}`;
      dispatch(noticeShown({kind: 'error', message}));
    }
  };

const handleLaneSaved = event =>
  applyFileResult(
    event,
    cause =>
      `was not saved, because ${cause}. Its last pass plays until you close the app.`,
  );

const handleLaneLoaded = event => (dispatch, getState) => {
  const {index, filePath, errorCode} = event;
  dispatch(
    applyFileResult(event, cause => `could not be opened, because ${cause}.`),
  );
  const {versions} = selectLane(getState(), index);
  if (errorCode && versions.at(-1).filePath === filePath) {
    dispatch(laneChanged({index, state: 'empty'}));
  }
};

const VERSION_EVENT_HANDLERS = {
  loopPassEnded: handlePassEnded,
  loopLaneSaved: handleLaneSaved,
  loopLaneLoaded: handleLaneLoaded,
};

/** Passes on `event` with its version's lane index and relative path, unless an undo dropped it. */
const queueVersionEvent = (handleEvent, event) =>
  queueLooperAction((dispatch, getState, {files}) => {
    const version = selectVersions(getState()).find(
      ({filePath}) => resolveDocumentPath(files, filePath) === event.filePath,
    );
    if (version) {
      const {index, filePath} = version;
      dispatch(handleEvent({...event, index, filePath}));
    }
  });

const selectCoreLanes = createSelector([selectLanes], lanes =>
  lanes.map(lane => ({
    isPlaying: isLaneRunning(lane),
    gain: lane.mute ? 0 : lane.volume,
  })),
);

// A first take can record on after its lane has left the 'recording' state.
const selectActivityMode = state => {
  const versions = selectVersions(state);
  if (some(versions, {status: 'recording'})) {
    return 'microphone';
  }
  return selectIsLoopRunning(state) || some(versions, {status: 'saving'})
    ? 'playback'
    : 'none';
};

const selectIsRunningWhileLocked = state =>
  selectIsLoopRunning(state) && !selectAccess(state).hasLooper;

export const startLooper =
  () =>
  async (dispatch, getState, {audio}) => {
    dispatch(
      addCleanup(
        audio.on('loopInterrupted', () => dispatch(stopLooper())),
        ...Object.entries(VERSION_EVENT_HANDLERS).map(([name, handleEvent]) =>
          audio.on(name, event =>
            dispatch(queueVersionEvent(handleEvent, event)),
          ),
        ),
      ),
    );
    await dispatch(
      reportFailure(
        'Your loop could not be opened, and a new one may not be saved.',
        () => dispatch(startLoopStorage()),
      ),
    );
    dispatch(observeAudioActivity('looper', selectActivityMode));
    dispatch(
      observeState(
        selectIsRunningWhileLocked,
        mustStop => mustStop && dispatch(stopLooper()),
      ),
    );
    await dispatch(
      observeState(
        selectCoreLanes,
        lanes => audio.setLoopLanes({lanes}),
        isEqual,
      ),
    );
  };
