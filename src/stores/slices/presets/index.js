import {createSlice} from '@reduxjs/toolkit';
import {FAVORITE_SLOTS} from '../../../domain/presets';

const omitPreset = (presets, presetId) =>
  presets.filter(preset => preset.id !== presetId);

const presetsSlice = createSlice({
  name: 'presets',
  initialState: {userPresets: [], favoriteIds: FAVORITE_SLOTS.map(() => null)},
  reducers: {
    presetsRead: (state, {payload}) => {
      state.userPresets = payload;
    },
    favoritesRead: (state, {payload}) => {
      state.favoriteIds = payload;
    },
    presetSaved: (state, {payload: preset}) => {
      state.userPresets = [...omitPreset(state.userPresets, preset.id), preset];
    },
    presetRemoved: (state, {payload: {presetId, replacementId = null}}) => {
      state.userPresets = omitPreset(state.userPresets, presetId);
      state.favoriteIds = state.favoriteIds.map(id =>
        id === presetId ? replacementId : id,
      );
    },
    favoriteAssigned: (state, {payload: {slot, presetId}}) => {
      state.favoriteIds[slot - 1] = presetId;
    },
  },
});

export const {
  presetsRead,
  favoritesRead,
  presetSaved,
  presetRemoved,
  favoriteAssigned,
} = presetsSlice.actions;

export default presetsSlice.reducer;
