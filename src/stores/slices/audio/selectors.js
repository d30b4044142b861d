import clamp from 'lodash/clamp';
import {getDefaultSourceMicId} from '../../../domain/mics';
import {
  getRouteKey,
  getRouteLatencyMs,
  isSpeakerRoute,
} from '../../../domain/route';

// The most that the core accepts.
const MAX_RECORDING_OFFSET_MS = 2000;

export const selectRoute = state => state.audio.route;

/** False while the microphone is not allowed or not open. Record buttons are disabled then. */
export const selectHasInput = state => Boolean(selectRoute(state)?.input);

export const selectInputChannelCount = state =>
  selectRoute(state)?.input?.channelCount ?? 0;

export const selectIsMicrophoneDenied = state =>
  ['denied', 'blocked'].includes(state.audio.microphonePermission);

export const selectIsSpeakerOutput = state =>
  isSpeakerRoute(selectRoute(state));

export const selectIsMonitoring = state =>
  state.settings.monitorOn && selectHasInput(state);

const selectRouteLatencyMs = state => getRouteLatencyMs(selectRoute(state));

export const selectManualOffsetMs = state =>
  state.settings.recordingOffsetsMs[getRouteKey(selectRoute(state))] ?? 0;

export const selectRecordingOffsetMs = state =>
  clamp(
    selectRouteLatencyMs(state) + selectManualOffsetMs(state),
    0,
    MAX_RECORDING_OFFSET_MS,
  );

export const selectSourceMicId = state => {
  const input = selectRoute(state)?.input;
  return (
    state.settings.sourceMicIds[input?.id] ?? getDefaultSourceMicId(input?.kind)
  );
};

const hasActivity = (state, mode) =>
  Object.values(state.audio.activityModes).includes(mode);

/** True while a take or a loop layer is being recorded. */
export const selectIsInputInUse = state => hasActivity(state, 'microphone');

export const selectBackgroundMode = state => {
  if (selectIsMonitoring(state) || selectIsInputInUse(state)) {
    return 'microphone';
  }
  return hasActivity(state, 'playback') ? 'playback' : 'none';
};

const findAttachedId = (devices, deviceId) =>
  devices.find(device => device.id === deviceId)?.id ?? null;

const selectAttachedDeviceIds = ({audio, settings}) => ({
  inputDeviceId: findAttachedId(audio.devices.inputs, settings.inputDeviceId),
  outputDeviceId: findAttachedId(
    audio.devices.outputs,
    settings.outputDeviceId,
  ),
});

export const selectIsSavedDeviceMissing = state =>
  Object.entries(selectAttachedDeviceIds(state)).some(
    ([key, deviceId]) => deviceId !== state.settings[key],
  );

/** Returns the options for audio.start, or null if the stream should be closed. */
export const selectStreamOptions = state => {
  const {streamFault, isForeground, microphonePermission, isFallbackInput} =
    state.audio;
  const requiredMode = isForeground
    ? 'microphone'
    : selectBackgroundMode(state);
  if (
    streamFault ||
    requiredMode === 'none' ||
    microphonePermission === 'unknown'
  ) {
    return null;
  }
  return {
    ...selectAttachedDeviceIds(state),
    bufferFrames: state.settings.bufferFrames,
    isInputEnabled:
      microphonePermission === 'granted' && requiredMode === 'microphone',
    isFallbackInput,
  };
};
