import {addListener} from '@reduxjs/toolkit';
import {appStopped} from '../../actions';
import {selectJob} from './selectors';
import {jobEnded, jobProgressed, jobStarted} from '.';

/**
 * Runs `startJob({signal, onProgress})` with its progress in the state, where `jobCancelled` aborts
 * it, and passes the result to `onFinish` unless it was cancelled. Clean-up spares `filePaths` until
 * then. Resolves to false if it was cancelled or `jobKey` is already running, and rejects if it fails.
 */
export const runTrackedJob =
  ({jobKey, filePaths, startJob, onFinish}) =>
  async (dispatch, getState) => {
    if (selectJob(getState(), jobKey)) {
      return false;
    }
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(jobStarted({jobKey, filePaths}));
    const removeListener = dispatch(
      addListener({
        predicate: (action, state) =>
          appStopped.match(action) || selectJob(state, jobKey)?.isCancelled,
        effect: () => controller.abort(),
      }),
    );
    try {
      const result = await startJob({
        signal,
        onProgress: fraction => dispatch(jobProgressed({jobKey, fraction})),
      });
      if (!signal.aborted) {
        await onFinish(result);
      }
      return !signal.aborted;
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
      return false;
    } finally {
      removeListener();
      dispatch(jobEnded(jobKey));
    }
  };
