import uuid from 'react-native-uuid';
import {createUserPreset, findPresetByName} from '../../../domain/presets';
import {
  readFavoriteIds,
  readUserPresets,
  removePreset,
  replacePreset,
  writeFavorite,
  writePreset,
} from '../../../services/database/presetRepository';
import {noticeShown, presetLoaded} from '../../actions';
import {reportFailure} from '../../lifecycle';
import {selectLiveChain} from '../live/selectors';
import {settingsChanged} from '../settings';
import {
  selectCurrentPreset,
  selectFavoritePresets,
  selectIsChainEdited,
  selectPresets,
  selectUserPresets,
} from './selectors';
import {
  favoriteAssigned,
  favoritesRead,
  presetRemoved,
  presetSaved,
  presetsRead,
} from '.';

const loadUserPresets =
  () =>
  async (dispatch, getState, {database}) => {
    const {presets, damagedNames} = await readUserPresets(database);
    dispatch(presetsRead(presets));
    if (damagedNames.length > 0) {
      const names = damagedNames.map(name => `“${name}”`).join(', ');
      dispatch(
        noticeShown({
          kind: 'error',
          message: `Damaged and could not be opened: ${names}. Your other presets are fine.`,
        }),
      );
    }
  };

export const startPresets =
  () =>
  async (dispatch, getState, {database}) => {
    await dispatch(
      reportFailure('Your presets could not be read.', () =>
        dispatch(loadUserPresets()),
      ),
    );
    await dispatch(
      reportFailure('Your favorites could not be read.', async () =>
        dispatch(favoritesRead(await readFavoriteIds(database))),
      ),
    );
  };

/** Loads at once, as a performer needs. Unsaved edits can be brought back from the notice. */
export const loadPreset = preset => (dispatch, getState) => {
  const state = getState();
  dispatch(presetLoaded({presetId: preset.id, chain: preset.chain}));
  if (selectIsChainEdited(state)) {
    const restoreEdits = presetLoaded({
      presetId: state.settings.lastPresetId,
      chain: selectLiveChain(state),
    });
    dispatch(
      noticeShown({
        kind: 'info',
        message: 'Your unsaved changes were replaced.',
        onUndo: () => dispatch(restoreEdits),
      }),
    );
  }
};

/** Loads the next preset for a `direction` of 1, or the previous for -1, wrapping at the ends. */
export const stepPreset = direction => (dispatch, getState) => {
  const presets = selectPresets(getState());
  const index = presets.indexOf(selectCurrentPreset(getState()));
  dispatch(
    loadPreset(
      presets.at(index < 0 ? 0 : (index + direction) % presets.length),
    ),
  );
};

export const recallFavorite = slot => (dispatch, getState) => {
  const preset = selectFavoritePresets(getState())[slot - 1];
  dispatch(
    preset
      ? loadPreset(preset)
      : noticeShown({kind: 'info', message: `Favorite ${slot} is empty.`}),
  );
};

/** A `presetId` of null clears the slot. */
export const assignFavorite =
  favorite =>
  (dispatch, getState, {database}) =>
    dispatch(
      reportFailure('The favorite could not be saved.', async () => {
        await writeFavorite(database, favorite);
        dispatch(favoriteAssigned(favorite));
      }),
    );

/** Saves the live chain under `name`, replacing a user preset with that name. */
export const savePreset =
  name =>
  (dispatch, getState, {database}) =>
    dispatch(
      reportFailure(
        'The preset could not be saved. Your sound is unchanged.',
        async () => {
          const preset = createUserPreset({
            id:
              findPresetByName(selectUserPresets(getState()), name)?.id ??
              uuid.v4(),
            name,
            chain: selectLiveChain(getState()),
            updatedAt: new Date().toISOString(),
          });
          await writePreset(database, preset);
          dispatch(presetSaved(preset));
          dispatch(settingsChanged({lastPresetId: preset.id}));
          dispatch(noticeShown({kind: 'success', message: `Saved “${name}”.`}));
        },
      ),
    );

/** Renames a user preset, replacing another that has `name`. */
export const renamePreset =
  (preset, name) =>
  (dispatch, getState, {database}) =>
    dispatch(
      reportFailure('The preset could not be renamed.', async () => {
        const renamedPreset = {
          ...preset,
          name,
          updatedAt: new Date().toISOString(),
        };
        const replacedId = (
          findPresetByName(selectUserPresets(getState()), name) ?? preset
        ).id;
        await replacePreset(database, replacedId, renamedPreset);
        dispatch(
          presetRemoved({presetId: replacedId, replacementId: preset.id}),
        );
        dispatch(presetSaved(renamedPreset));
      }),
    );

export const deletePreset =
  presetId =>
  (dispatch, getState, {database}) =>
    dispatch(
      reportFailure('The preset could not be deleted.', async () => {
        await removePreset(database, presetId);
        dispatch(presetRemoved({presetId}));
      }),
    );
