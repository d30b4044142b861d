import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {CLICK_VOLUME} from '../../../domain/metronome';
import {createRangeSchema} from '../../../domain/settings';
import {warmUpSettingsSchema} from '../../../domain/warmUps';

export const storedToolsSchema = z.object({
  clickVolume: createRangeSchema(CLICK_VOLUME),
  warmUpSettings: warmUpSettingsSchema.catch(warmUpSettingsSchema.parse({})),
});

const toolsSlice = createSlice({
  name: 'tools',
  initialState: {
    ...storedToolsSchema.parse({}),
    isMetronomeOn: false,
    isWarmUpOn: false,
  },
  reducers: {
    toolsChanged: (state, {payload: changes}) => ({...state, ...changes}),
    warmUpEdited: (state, {payload: changes}) => {
      Object.assign(state.warmUpSettings, changes);
    },
  },
});

export const {toolsChanged, warmUpEdited} = toolsSlice.actions;

export default toolsSlice.reducer;
