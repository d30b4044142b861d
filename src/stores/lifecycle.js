import {addListener} from '@reduxjs/toolkit';
import debounce from 'lodash/debounce';
import {describeErrorCause} from '../domain/recorder/messages';
import {appStopped, noticeShown} from './actions';

const SAVE_DELAY_MS = 400;

/** Calls `onChange(value, previousValue)` now, and again whenever `selector`'s result changes. */
export const observeState =
  (selector, onChange, isEqual = Object.is) =>
  (dispatch, getState) => {
    let lastValue = selector(getState());
    dispatch(
      addListener({
        predicate: () => !isEqual(selector(getState()), lastValue),
        effect: () => {
          const previousValue = lastValue;
          lastValue = selector(getState());
          return onChange(lastValue, previousValue);
        },
      }),
    );
    return onChange(lastValue);
  };

/** Registers unsubscribe functions and timer cancellations to run when the app unmounts. */
export const addCleanup = (...cleanups) =>
  addListener({
    actionCreator: appStopped,
    effect: () => cleanups.forEach(cleanup => cleanup()),
  });

/**
 * Calls `save` once `selector`'s result has stopped changing, and when the app leaves the screen,
 * returns or stops, which retries a failed save. `save` must write nothing that is already stored.
 */
export const saveOnChange =
  (selector, save, isEqual) =>
  (dispatch, getState, {appState}) => {
    const scheduleSave = debounce(save, SAVE_DELAY_MS);
    const saveNow = () => {
      scheduleSave.cancel();
      return save();
    };
    // Android suspends JavaScript timers off screen, and can end the process before they resume.
    const handleChange = () =>
      getState().audio.isForeground ? scheduleSave() : saveNow();

    dispatch(observeState(selector, handleChange, isEqual));
    dispatch(addCleanup(appState.subscribe(saveNow), saveNow));
  };

export const showError = (message, error) =>
  noticeShown({kind: 'error', message: `${message} (${error.message})`});

/** As showError, but explains an error code of the recorder or the looper in the user's words. */
export const showFailure = (message, error) =>
  noticeShown({
    kind: 'error',
    message: `${message} ${describeErrorCause(error)}`,
  });

/** Runs `task`, showing `message` with the cause if it rejects. Resolves to whether it succeeded. */
export const reportFailure = (message, task) => async dispatch => {
  try {
    await task();
    return true;
  } catch (error) {
    dispatch(showError(message, error));
    return false;
  }
};
