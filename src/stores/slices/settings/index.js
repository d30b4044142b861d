import {createSlice} from '@reduxjs/toolkit';
import {settingsSchema} from '../../../domain/settings';
import {presetLoaded} from '../../actions';

// C major.
const DEFAULT_SONG_KEY = {key: 0, scale: 1};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, {payload: changes}) => {
      // The new output may be the speaker, and it opens before its route is reported.
      if (
        'outputDeviceId' in changes &&
        changes.outputDeviceId !== state.outputDeviceId
      ) {
        state.monitorOn = false;
      }
      Object.assign(state, changes);
    },
    /** Turns the song key on, with the given `key` or `scale`. */
    songKeyEdited: (state, {payload: changes}) => {
      state.songKey = {...DEFAULT_SONG_KEY, ...state.songKey, ...changes};
    },
  },
  extraReducers: builder =>
    builder.addCase(presetLoaded, (state, {payload}) => {
      state.lastPresetId = payload.presetId;
    }),
});

export const {settingsChanged, songKeyEdited} = settingsSlice.actions;

export default settingsSlice.reducer;
