import {createSlice, original} from '@reduxjs/toolkit';
import {z} from 'zod';
import {applyChainEdit, chainSchema} from '../../../domain/chain';
import {FACTORY_PRESETS} from '../../../domain/presets';
import {chainEdited, presetLoaded} from '../../actions';

export const storedLiveSchema = z.object({
  chain: chainSchema.catch(FACTORY_PRESETS[0].chain),
});

const liveSlice = createSlice({
  name: 'live',
  initialState: {
    ...storedLiveSchema.parse({}),
    // Sent as the chain's ID, so that the core crossfades on each load.
    loadCount: 0,
    isMicCompared: false,
    soundCheckState: 'off',
  },
  reducers: {
    /** True while the mic model is held out of the signal for comparison. */
    micCompareChanged: (state, {payload}) => {
      state.isMicCompared = payload;
    },
    soundCheckChanged: (state, {payload}) => {
      state.soundCheckState = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(presetLoaded, (state, {payload}) => {
        state.chain = payload.chain;
        state.loadCount += 1;
      })
      .addCase(chainEdited, (state, {payload: {trackId, edit}}) => {
        if (!trackId) {
          state.chain = applyChainEdit(original(state).chain, edit);
        }
      }),
});

export const {micCompareChanged, soundCheckChanged} = liveSlice.actions;

export default liveSlice.reducer;
