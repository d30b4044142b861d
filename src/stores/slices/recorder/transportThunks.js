import uuid from 'react-native-uuid';
import {createRecordingStopNotice} from '../../../domain/recorder/messages';
import {getPunchFrames} from '../../../domain/recorder/timeline';
import {resolveDocumentPath} from '../../../services/documentFiles';
import {createCodedError} from '../../../utils/errors';
import {noticeShown} from '../../actions';
import {checkRecordingAllowed} from '../audio/thunks';
import {selectAccess} from '../entitlements';
import {queueAction, queueIdleAction} from './actionQueue';
import {
  selectActiveLoopRegion,
  selectActivePunchRegion,
  selectArmedInputs,
  selectEndFrame,
  selectIsPlaying,
  selectPositionFrame,
  selectProject,
  selectRecording,
} from './selectors';
import {createFilePath, saveProject} from './storage';
import {commitTakes} from './takes';
import {projectChanged, recorderStateChanged, recordingChanged} from '.';

const startPlayback =
  () =>
  async (dispatch, getState, {audio}) => {
    const state = getState();
    if (selectEndFrame(state) === 0) {
      throw createCodedError('projectEmpty', 'The project has no audio');
    }
    const positionFrame = selectPositionFrame(state);
    const bounds = selectActiveLoopRegion(state) ?? {
      startFrame: 0,
      endFrame: selectEndFrame(state),
    };
    const isInBounds =
      positionFrame >= bounds.startFrame && positionFrame < bounds.endFrame;
    await audio.play({
      startFrame: isInBounds ? positionFrame : bounds.startFrame,
    });
    dispatch(recorderStateChanged({isPlaying: true}));
  };

const pausePlayback =
  () =>
  async (dispatch, getState, {audio}) => {
    const {positionFrame} = await audio.stopTransport();
    dispatch(recorderStateChanged({isPlaying: false, positionFrame}));
  };

/** Leaves the playhead where it rested before. For use inside a queued action. */
export const stopPlayback =
  () =>
  async (dispatch, getState, {audio}) => {
    if (selectIsPlaying(getState())) {
      dispatch(recorderStateChanged({isPlaying: false}));
      await audio.stopTransport();
    }
  };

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

/** Commits the recording's takes, of which `recordedTakes` gives the lengths. */
const endRecording = recordedTakes => (dispatch, getState) => {
  const takes = (selectRecording(getState()).takes ?? []).map(take => ({
    ...take,
    frameCount:
      recordedTakes.find(({trackIndex}) => trackIndex === take.trackIndex)
        ?.frameCount ?? 0,
  }));
  const hasAudio = dispatch(commitTakes(takes));
  dispatch(recorderStateChanged({recording: null}));
  return hasAudio;
};

const startRecording = () => (dispatch, getState) => {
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
          dispatch(endRecording([]));
        }
      }
    }),
  );
};

export const stopTransport = () =>
  queueAction(
    'The recorder did not stop.',
    async (dispatch, getState, {audio}) => {
      if (selectRecording(getState())?.phase === 'running') {
        await audio.stopTransport();
        dispatch(recordingChanged({phase: 'stopping'}));
      }
      await dispatch(stopPlayback());
    },
  );

/** Does nothing while a recording is starting or stopping. */
export const toggleRecording = () => async (dispatch, getState) => {
  const recording = selectRecording(getState());
  if (!recording) {
    await dispatch(startRecording());
  } else if (recording.phase === 'running') {
    await dispatch(stopTransport());
  }
};

/** Plays or pauses. During a recording, it stops. */
export const togglePlayback = () => (dispatch, getState) =>
  dispatch(
    selectRecording(getState())
      ? stopTransport()
      : queueAction('Nothing was played.', () =>
          dispatch(
            selectIsPlaying(getState()) ? pausePlayback() : startPlayback(),
          ),
        ),
  );

export const seekTo = positionFrame =>
  queueIdleAction(
    'The playhead was not moved.',
    (dispatch, getState, {audio}) => {
      dispatch(recorderStateChanged({positionFrame}));
      return audio.seek({positionFrame});
    },
  );

export const returnToStart = () => seekTo(0);

// The core is told to stop as well, in case the event was overtaken by a new `play`.
export const handlePlaybackStopped = () =>
  queueAction('The recorder did not stop.', stopPlayback());

export const handleRecordingStopped = ({reason, takes: recordedTakes}) =>
  queueAction('The take was not added yet.', (dispatch, getState) => {
    const {takes, punchRegion} = selectRecording(getState()) ?? {};
    if (!takes) {
      return;
    }
    const hasAudio = dispatch(endRecording(recordedTakes));
    const positionFrame = punchRegion
      ? getPunchFrames(punchRegion, selectProject(getState()).sampleRate)
          .startFrame
      : takes[0].startSample + recordedTakes[0].frameCount;
    dispatch(recorderStateChanged({positionFrame}));
    const notice = createRecordingStopNotice({
      reason,
      isPunch: punchRegion !== null,
      hasAudio,
    });
    if (notice) {
      dispatch(noticeShown(notice));
    }
  });
