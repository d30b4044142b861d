import {createCodedError} from '../../../utils/errors';
import {
  selectActiveLoopRegion,
  selectEndFrame,
  selectIsPlaying,
  selectPositionFrame,
} from './selectors';
import {recorderStateChanged} from '.';

// Steps for use inside a queued action.

export const startPlayback =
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

export const pausePlayback =
  () =>
  async (dispatch, getState, {audio}) => {
    const {positionFrame} = await audio.stopTransport();
    dispatch(recorderStateChanged({isPlaying: false, positionFrame}));
  };

/** Leaves the playhead where it rested before. */
export const stopPlayback =
  () =>
  async (dispatch, getState, {audio}) => {
    if (selectIsPlaying(getState())) {
      dispatch(recorderStateChanged({isPlaying: false}));
      await audio.stopTransport();
    }
  };
