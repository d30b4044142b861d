import {
  getLaneName,
  getMaxLoopLength,
  getVersionsAfterUndo,
  isLaneEmpty,
  isLaneRecording,
  isLaneRunning,
} from '../../../domain/looper';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {noticeShown} from '../../actions';
import {checkRecordingAllowed} from '../audio/thunks';
import {selectAccess} from '../entitlements/selectors';
import {selectMetronomeTempo} from '../tools/selectors';
import {queueLooperAction} from './actionQueue';
import {
  selectHasLoop,
  selectIsLoopRunning,
  selectLane,
  selectLanes,
  selectLoop,
} from './selectors';
import {createLoopFilePath, loadLaneAudio} from './storage';
import {laneChanged, laneStatesChanged, passStarted} from '.';

const LOCKED_NOTICE = {
  kind: 'info',
  message: 'The looper is locked. Unlock it in the Store.',
};

const listUsedIndexes = lanes =>
  lanes.filter(lane => !isLaneEmpty(lane)).map(lane => lane.index);

/** Queues the action that `createAction(state)` returns, or says that the looper is locked. */
const queueIfUnlocked = createAction =>
  queueLooperAction((dispatch, getState) =>
    dispatch(
      selectAccess(getState()).hasLooper
        ? createAction(getState())
        : noticeShown(LOCKED_NOTICE),
    ),
  );

const startPass =
  index =>
  async (dispatch, getState, {audio, files}) => {
    if (!(await dispatch(checkRecordingAllowed()))) {
      return;
    }
    const filePath = createLoopFilePath();
    const newLoopTempo = selectHasLoop(getState())
      ? null
      : selectMetronomeTempo(getState());
    await audio.loopRecord({
      laneIndex: index,
      filePath: resolveDocumentPath(files, filePath),
      maxLength: newLoopTempo && getMaxLoopLength(newLoopTempo),
    });
    dispatch(passStarted({index, filePath, newLoopTempo}));
  };

/** Sets those of `lanes` that have audio to `laneState`, and ends their pass. */
const setLaneStates =
  (lanes, laneState) =>
  async (dispatch, getState, {audio}) => {
    if (lanes.some(isLaneRecording)) {
      await audio.stopLoopRecord();
    }
    const indexes = listUsedIndexes(lanes);
    dispatch(laneStatesChanged({indexes, laneState}));
  };

const togglePass = lane =>
  isLaneRecording(lane)
    ? setLaneStates([lane], 'playing')
    : startPass(lane.index);

const togglePlayback = lanes =>
  setLaneStates(lanes, lanes.some(isLaneRunning) ? 'stopped' : 'playing');

const undoLastChange = lane => async (dispatch, getState) => {
  const {index} = lane;
  const versions = getVersionsAfterUndo(lane, selectLoop(getState()));
  if (versions.length === 0) {
    return;
  }
  if (isLaneRecording(lane)) {
    await dispatch(togglePass(lane));
  }
  await dispatch(loadLaneAudio({index, versions}));
  const state = selectIsLoopRunning(getState()) ? 'playing' : 'stopped';
  dispatch(laneChanged({index, versions, ...(isLaneEmpty(lane) && {state})}));
};

const undoClear = indexes => async (dispatch, getState) => {
  for (const index of indexes) {
    const lane = selectLane(getState(), index);
    await dispatch(
      isLaneEmpty(lane) && lane.versions.length > 0
        ? undoLastChange(lane)
        : noticeShown({
            kind: 'info',
            message: `${getLaneName(lane)} cannot be restored, because a new recording has replaced it.`,
          }),
    );
  }
};

const clearLanes =
  (lanes, name) =>
  async (dispatch, getState, {audio}) => {
    const indexes = listUsedIndexes(lanes);
    if (indexes.length === 0) {
      return;
    }
    await Promise.all(
      indexes.map(laneIndex => audio.clearLoopLane({laneIndex})),
    );
    dispatch(laneStatesChanged({indexes, laneState: 'empty'}));
    dispatch(
      noticeShown({
        kind: 'info',
        message: `${name} cleared.`,
        onUndo: () => dispatch(queueLooperAction(undoClear(indexes))),
      }),
    );
  };

/** Starts a recording or an overdub, or ends it and plays. One lane records at a time. */
export const toggleLaneRecording = index =>
  queueIfUnlocked(state => togglePass(selectLane(state, index)));

/** One-switch operation: record, play, overdub, play. A stopped lane plays. */
export const advanceLane = index =>
  queueIfUnlocked(state => {
    const lane = selectLane(state, index);
    return lane.state === 'stopped' ? togglePlayback([lane]) : togglePass(lane);
  });

export const toggleLanePlayback = index =>
  queueIfUnlocked(state => togglePlayback([selectLane(state, index)]));

/** Stops every lane if any runs, and otherwise plays them all from the start. */
export const toggleLooperPlayback = () =>
  queueIfUnlocked(state => togglePlayback(selectLanes(state)));

/** Also works while the looper is locked. */
export const stopLooper = () =>
  queueLooperAction((dispatch, getState) =>
    dispatch(setLaneStates(selectLanes(getState()), 'stopped')),
  );

export const toggleLaneMute = index =>
  queueIfUnlocked(state =>
    laneChanged({index, mute: !selectLane(state, index).mute}),
  );

export const clearLane = index =>
  queueIfUnlocked(state =>
    clearLanes([selectLane(state, index)], getLaneName({index})),
  );

export const clearAllLanes = () =>
  queueIfUnlocked(state => clearLanes(selectLanes(state), 'Loop'));

/** Restores a cleared lane, or removes a lane's last overdub. */
export const undoLane = index =>
  queueIfUnlocked(state => undoLastChange(selectLane(state, index)));
