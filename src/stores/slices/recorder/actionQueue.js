import {weakMapMemoize} from '@reduxjs/toolkit';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {createCodedError} from '../../../utils/errors';
import {showFailure} from '../../lifecycle';
import {selectIsRecording, selectTrack} from './selectors';
import {saveProject} from './storage';

// One queue for each store, whose getState is the key.
const getQueue = weakMapMemoize(() => createSerialQueue());

const runAndReport = async (dispatch, failureMessage, action) => {
  try {
    await dispatch(action);
    return true;
  } catch (error) {
    dispatch(showFailure(failureMessage, error));
    return false;
  }
};

const saveAndReport = dispatch =>
  runAndReport(
    dispatch,
    'Your latest changes are not saved yet, so keep the app open.',
    saveProject(),
  );

export const queueSave = () => (dispatch, getState) =>
  getQueue(getState)(() => saveAndReport(dispatch));

/**
 * Dispatches `action` once every earlier one has finished, then saves the project. Taps, pedals and
 * the core's events all pass through here, so none of them sees a half-finished change. Resolves to
 * whether it succeeded. A queued action must not wait for another.
 */
export const queueAction = (failureMessage, action) => (dispatch, getState) =>
  getQueue(getState)(async () => {
    const hasSucceeded = await runAndReport(dispatch, failureMessage, action);
    await saveAndReport(dispatch);
    return hasSucceeded;
  });

/** As queueAction, for an action that is refused during a recording. */
export const queueIdleAction =
  (failureMessage, action) => async (dispatch, getState) => {
    if (selectIsRecording(getState())) {
      dispatch(showFailure(failureMessage, {code: 'transportBusy'}));
      return false;
    }
    return dispatch(queueAction(failureMessage, action));
  };

/** As queueIdleAction, for an action on a track that an earlier action may delete or close. */
export const queueTrackAction = (trackId, failureMessage, action) =>
  queueIdleAction(failureMessage, (dispatch, getState) => {
    if (!selectTrack(getState(), trackId)) {
      throw createCodedError(
        'trackMissing',
        `The open project has no track ${trackId}`,
      );
    }
    return dispatch(action);
  });
