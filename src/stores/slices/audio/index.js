import {createSlice} from '@reduxjs/toolkit';

const audioSlice = createSlice({
  name: 'audio',
  initialState: {
    microphonePermission: 'unknown',
    route: null,
    devices: {inputs: [], outputs: []},
    capabilities: {
      canSelectOutput: false,
      hasSongPicker: false,
      routingOptions: [],
    },
    // 'interrupted' or 'unavailable' while the stream is down and waits for a retry.
    streamFault: null,
    retryCount: 0,
    isForeground: true,
    isInputSilent: false,
    isFallbackInput: false,
    activityModes: {},
  },
  reducers: {
    audioStateChanged: (state, {payload: changes}) => {
      Object.assign(state, changes);
    },
    streamRetryRequested: state => {
      state.streamFault = null;
      state.retryCount += 1;
    },
    /** `source` needs `mode` ('none', 'playback' or 'microphone') to continue off screen. */
    audioActivityChanged: (state, {payload: {source, mode}}) => {
      state.activityModes[source] = mode;
    },
  },
});

export const {audioStateChanged, streamRetryRequested, audioActivityChanged} =
  audioSlice.actions;

export default audioSlice.reducer;
