import {addListener} from '@reduxjs/toolkit';
import {appStopped, noticeShown} from './actions';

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

/** Runs `task`, showing `message` with the cause if it rejects. Resolves to whether it succeeded. */
export const reportFailure = (message, task) => async dispatch => {
  try {
    await task();
    return true;
  } catch (error) {
    dispatch(
      noticeShown({kind: 'error', message: `${message} (${error.message})`}),
    );
    return false;
  }
};
