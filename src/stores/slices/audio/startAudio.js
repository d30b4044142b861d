import {shallowEqual} from 'react-redux';
import {noticeShown} from '../../actions';
import {addCleanup, observeState, reportFailure} from '../../lifecycle';
import {settingsChanged} from '../settings';
import {
  selectBackgroundMode,
  selectIsInputInUse,
  selectIsMonitoring,
  selectIsSavedDeviceMissing,
  selectRecordingOffsetMs,
} from './selectors';
import {syncStream} from './syncStream';
import {applyRoute} from './thunks';
import {audioStateChanged, streamRetryRequested} from '.';

const muteMonitor = cause => (dispatch, getState) => {
  if (getState().settings.monitorOn) {
    dispatch(settingsChanged({monitorOn: false}));
    dispatch(
      noticeShown({kind: 'info', message: `${cause}, so the monitor is off.`}),
    );
  }
};

const handleDeviceChange =
  ({reason, route, devices}) =>
  (dispatch, getState) => {
    if (reason === 'routeLost') {
      dispatch(muteMonitor('An audio device was unplugged'));
    }
    dispatch(applyRoute(route));
    dispatch(audioStateChanged({devices}));
    if (reason === 'routeLost' && !route) {
      dispatch(audioStateChanged({streamFault: 'unavailable'}));
    } else if (
      reason === 'added' &&
      getState().audio.streamFault !== 'interrupted'
    ) {
      dispatch(streamRetryRequested());
    }
  };

const handleInterruption =
  ({isInterrupted}) =>
  dispatch => {
    if (isInterrupted) {
      dispatch(muteMonitor('A call or another app took the audio'));
      dispatch(audioStateChanged({streamFault: 'interrupted'}));
    } else {
      dispatch(streamRetryRequested());
    }
  };

const handleInputSilence =
  ({isSilent}) =>
  (dispatch, getState) => {
    // Reopening the stream would end a take, so the fallback is not tried during one.
    const isIdle = !selectIsInputInUse(getState());
    dispatch(
      audioStateChanged({
        isInputSilent: isSilent,
        ...(isSilent && isIdle && {isFallbackInput: true}),
      }),
    );
  };

const AUDIO_EVENT_HANDLERS = {
  deviceChanged: handleDeviceChange,
  interruption: handleInterruption,
  inputSilenceChanged: handleInputSilence,
  // This can arrive before the shell's event that names the cause.
  monitorMuted: () => muteMonitor('The audio was interrupted'),
  error: ({detail}) =>
    noticeShown({
      kind: 'error',
      message: `The audio engine had a problem. (${detail})`,
    }),
};

const handleAppStateChange =
  isForeground =>
  async (dispatch, getState, {permissions}) => {
    dispatch(audioStateChanged({isForeground}));
    if (isForeground) {
      dispatch(streamRetryRequested());
      dispatch(
        audioStateChanged({
          microphonePermission: await permissions.check('microphone'),
        }),
      );
    }
  };

const requestMicrophone =
  () =>
  async (dispatch, getState, {permissions}) => {
    let microphonePermission = 'denied';
    await dispatch(
      reportFailure('The microphone could not be requested.', async () => {
        const status = await permissions.check('microphone');
        microphonePermission =
          status === 'denied'
            ? await permissions.request('microphone')
            : status;
      }),
    );
    dispatch(audioStateChanged({microphonePermission}));
  };

const loadDevices =
  () =>
  async (dispatch, getState, {audio}) => {
    const [devices, capabilities] = await Promise.all([
      audio.listDevices(),
      audio.getCapabilities(),
    ]);
    dispatch(audioStateChanged({devices, capabilities}));
  };

const selectInputOptions = ({settings}) => ({
  channelIndex: settings.inputChannelIndex,
  gainDb: settings.inputGainDb,
});

const syncAudioSettings =
  () =>
  (dispatch, getState, {audio, keepAwake}) =>
    Promise.all([
      dispatch(
        observeState(
          selectInputOptions,
          options => audio.setInput(options),
          shallowEqual,
        ),
      ),
      dispatch(
        observeState(selectIsMonitoring, isEnabled =>
          audio.setMonitor({isEnabled}),
        ),
      ),
      dispatch(
        observeState(selectRecordingOffsetMs, offsetMs =>
          audio.setRecordingOffset({offsetMs}),
        ),
      ),
      dispatch(
        observeState(
          state => state.audio.isForeground,
          isEnabled => audio.setPitchDisplay({isEnabled}),
        ),
      ),
      dispatch(
        observeState(
          state => state.settings.routingOptions,
          options => audio.setRouting(options),
        ),
      ),
      dispatch(
        observeState(selectBackgroundMode, mode =>
          audio.setBackgroundMode(mode),
        ),
      ),
      dispatch(
        observeState(
          state => selectBackgroundMode(state) !== 'none',
          isActive => keepAwake.setEnabled(isActive),
        ),
      ),
    ]);

export const startAudio =
  () =>
  async (dispatch, getState, {audio, appState}) => {
    dispatch(
      addCleanup(
        appState.subscribe(isForeground =>
          dispatch(handleAppStateChange(isForeground)),
        ),
        ...Object.entries(AUDIO_EVENT_HANDLERS).map(([name, handleEvent]) =>
          audio.on(name, payload => dispatch(handleEvent(payload))),
        ),
      ),
    );
    await dispatch(
      reportFailure('Your audio devices could not be listed.', () =>
        dispatch(loadDevices()),
      ),
    );
    if (selectIsSavedDeviceMissing(getState())) {
      dispatch(muteMonitor('Your saved audio device is not connected'));
    }
    await dispatch(
      reportFailure('An audio setting did not take effect.', () =>
        dispatch(syncAudioSettings()),
      ),
    );
    dispatch(syncStream());
    // Not awaited: Live shows behind the system's permission prompt.
    dispatch(requestMicrophone());
  };
