import uuid from 'react-native-uuid';
import {hasAudioInRegion} from '../../../domain/recorder/clips';
import {createRecordingStopNotice} from '../../../domain/recorder/messages';
import {getPunchFrames} from '../../../domain/recorder/timeline';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {createCodedError} from '../../../utils/errors';
import {noticeShown} from '../../actions';
import {checkRecordingAllowed} from '../audio/thunks';
import {selectAccess} from '../entitlements/selectors';
import {queueAction} from './actionQueue';
import {offerUndo} from './editThunks';
import {pausePlayback} from './playback';
import {
  selectActivePunchRegion,
  selectArmedInputs,
  selectIsPlaying,
  selectPositionFrame,
  selectProject,
  selectRecording,
  selectSampleRate,
  selectTrack,
} from './selectors';
import {createFilePath, saveProject} from './storage';
import {commitTakes} from './takes';
import {projectChanged, recorderStateChanged, recordingChanged} from '.';

const startTakes =
  () =>
  async (dispatch, getState, {audio, files}) => {
    const inputs = selectArmedInputs(getState());
    if (inputs.length === 0) {
      throw createCodedError('noArmedTrack', 'No track is armed');
    }
    if (selectIsPlaying(getState())) {
      await dispatch(pausePlayback());
    }
    const project = selectProject(getState());
    const punchRegion = selectActivePunchRegion(getState());
    const startFrame =
      punchRegion?.startFrame ?? selectPositionFrame(getState());
    const takes = inputs.map(input => ({
      ...input,
      id: uuid.v4(),
      filePath: createFilePath('take'),
      startSample: startFrame,
    }));
    dispatch(recordingChanged({takes, punchRegion}));
    dispatch(
      projectChanged({pendingTakes: [...project.pendingTakes, ...takes]}),
    );
    // The rows are saved first, so that a kill at any later moment leaves the takes recoverable.
    await dispatch(saveProject());

    const coreTakes = takes.map(take => ({
      ...take,
      filePath: resolveDocumentPath(files, take.filePath),
    }));
    await (punchRegion
      ? audio.punch({
          ...getPunchFrames(punchRegion, project.sampleRate),
          takes: coreTakes,
        })
      : audio.record({startFrame, takes: coreTakes}));
    dispatch(recordingChanged({phase: 'running'}));
  };

/** Returns the recording's takes, each with its `frameCount` from the core's `recordedTakes`. */
const selectMeasuredTakes = (state, recordedTakes) =>
  (selectRecording(state)?.takes ?? []).map(take => ({
    ...take,
    frameCount:
      recordedTakes.find(({trackIndex}) => trackIndex === take.trackIndex)
        ?.frameCount ?? 0,
  }));

const endRecording = takes => dispatch => {
  dispatch(commitTakes(takes));
  dispatch(recorderStateChanged({recording: null}));
};

export const startRecording = () => (dispatch, getState) => {
  // Set before the queue, so that the second tap of a double tap finds the start under way.
  const recording = {phase: 'starting', access: selectAccess(getState())};
  dispatch(recorderStateChanged({recording}));
  return dispatch(
    queueAction('Recording did not start.', async () => {
      try {
        if (await dispatch(checkRecordingAllowed())) {
          await dispatch(startTakes());
        }
      } finally {
        if (selectRecording(getState()).phase === 'starting') {
          dispatch(endRecording(selectMeasuredTakes(getState(), [])));
        }
      }
    }),
  );
};

const getTakeRegion = ({startSample, frameCount}) => ({
  startFrame: startSample,
  endFrame: startSample + frameCount,
});

export const handleRecordingStopped = ({reason, takes: recordedTakes}) =>
  queueAction('The take was not added yet.', (dispatch, getState) => {
    const state = getState();
    const takes = selectMeasuredTakes(state, recordedTakes);
    if (takes.length === 0) {
      return;
    }
    const {punchRegion} = selectRecording(state);
    const positionFrame = punchRegion
      ? getPunchFrames(punchRegion, selectSampleRate(state)).startFrame
      : getTakeRegion(takes[0]).endFrame;
    dispatch(endRecording(takes));
    dispatch(recorderStateChanged({positionFrame}));

    const notice = createRecordingStopNotice({
      reason,
      isPunch: punchRegion !== null,
      hasAudio: takes.some(take => take.frameCount > 0),
    });
    const hasReplacedAudio = takes.some(take =>
      hasAudioInRegion(
        selectTrack(state, take.trackId).clips,
        getTakeRegion(take),
      ),
    );
    if (notice) {
      dispatch(noticeShown(notice));
    } else if (hasReplacedAudio && !punchRegion) {
      dispatch(offerUndo('This take replaced earlier audio.'));
    }
  });
