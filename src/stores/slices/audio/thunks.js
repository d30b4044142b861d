import isEqual from 'lodash/isEqual';
import {
  getRouteKey,
  isBluetoothRoute,
  isSpeakerRoute,
} from '../../../domain/route';
import {noticeShown} from '../../actions';
import {observeState} from '../../lifecycle';
import {settingsChanged} from '../settings';
import {
  selectHasInput,
  selectIsMicrophoneDenied,
  selectRoute,
} from './selectors';
import {audioActivityChanged, audioStateChanged} from '.';

const BYTES_PER_MB = 1e6;
const MIN_FREE_MB = 200;

export const applyRoute = route => (dispatch, getState) => {
  const previousRoute = selectRoute(getState());
  if (isEqual(route, previousRoute)) {
    return;
  }
  // Monitoring on the speaker feeds back and on Bluetooth it lags, so neither starts unasked.
  const isNewOutput = route?.output.id !== previousRoute?.output.id;
  if (isNewOutput && (isSpeakerRoute(route) || isBluetoothRoute(route))) {
    dispatch(settingsChanged({monitorOn: false}));
  }
  dispatch(audioStateChanged({route}));
};

/** Keeps `source`'s activity mode equal to `selectMode`'s result. */
export const observeAudioActivity = (source, selectMode) => dispatch =>
  dispatch(
    observeState(selectMode, mode =>
      dispatch(audioActivityChanged({source, mode})),
    ),
  );

export const setSourceMic = sourceMicId => (dispatch, getState) => {
  const state = getState();
  const sourceMicIds = {
    ...state.settings.sourceMicIds,
    [selectRoute(state)?.input?.id]: sourceMicId,
  };
  dispatch(settingsChanged({sourceMicIds}));
};

export const setManualOffset = offsetMs => (dispatch, getState) => {
  const state = getState();
  const recordingOffsetsMs = {
    ...state.settings.recordingOffsetsMs,
    [getRouteKey(selectRoute(state))]: offsetMs,
  };
  dispatch(settingsChanged({recordingOffsetsMs}));
};

const findRecordingRefusal = async (state, files) => {
  if (selectIsMicrophoneDenied(state)) {
    return 'Allow the microphone in system settings to record.';
  }
  if (!selectHasInput(state)) {
    return 'The microphone is not available, so nothing can be recorded.';
  }
  const freeMb = Math.floor((await files.getFreeBytes()) / BYTES_PER_MB);
  return freeMb < MIN_FREE_MB
    ? `Storage is low: ${freeMb} MB free, and recording needs ${MIN_FREE_MB} MB. Free up some space and try again.`
    : null;
};

/** Resolves to whether a recording may start, and shows the reason if it may not. */
export const checkRecordingAllowed =
  () =>
  async (dispatch, getState, {files}) => {
    const message = await findRecordingRefusal(getState(), files);
    if (message) {
      dispatch(noticeShown({kind: 'error', message}));
    }
    return !message;
  };
