import {queueAction, queueIdleAction} from './actionQueue';
import {pausePlayback, startPlayback, stopPlayback} from './playback';
import {startRecording} from './recording';
import {selectIsPlaying, selectRecording} from './selectors';
import {recorderStateChanged, recordingChanged} from '.';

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
