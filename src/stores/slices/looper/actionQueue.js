import {weakMapMemoize} from '@reduxjs/toolkit';
import {createSerialQueue} from '../../../utils/createSerialQueue';
import {showFailure} from '../../lifecycle';

// Keyed by the store's getState.
const getLooperQueue = weakMapMemoize(createSerialQueue);

/**
 * Dispatches `action` after every earlier one, so that taps, pedals and the core's events never see
 * a half-started pass. A queued action must not wait for another.
 */
export const queueLooperAction = action => (dispatch, getState) =>
  getLooperQueue(getState)(() => dispatch(action)).catch(error =>
    dispatch(showFailure('The looper could not do that.', error)),
  );
