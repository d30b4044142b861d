import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {getNameSortKey} from '../../../domain/names';
import {createSearchIndex, FACTORY_PRESETS} from '../../../domain/presets';
import {selectLiveChain} from '../live/selectors';

export const selectUserPresets = state => state.presets.userPresets;

export const selectFavoriteIds = state => state.presets.favoriteIds;

/** User presets by name, then the factory presets. Next and previous follow this order. */
export const selectPresets = createSelector(
  [selectUserPresets],
  userPresets => [
    ...sortBy(userPresets, preset => getNameSortKey(preset.name)),
    ...FACTORY_PRESETS,
  ],
);

const selectPresetsById = createSelector([selectPresets], presets =>
  keyBy(presets, 'id'),
);

export const selectPresetSearchIndex = createSelector(
  [selectPresets],
  createSearchIndex,
);

/** Undefined once the loaded preset has been deleted. */
export const selectCurrentPreset = state =>
  selectPresetsById(state)[
    state.settings.lastPresetId ?? FACTORY_PRESETS[0].id
  ];

export const selectIsChainEdited = createSelector(
  [selectCurrentPreset, selectLiveChain],
  (preset, chain) => !isEqual(preset?.chain, chain),
);

export const selectFavoritePresets = createSelector(
  [selectFavoriteIds, selectPresetsById],
  (favoriteIds, presetsById) => favoriteIds.map(id => presetsById[id]),
);
