import {useDispatch, useStore} from 'react-redux';
import {findPresetByName, presetNameSchema} from '../domain/presets';
import {
  selectCurrentPreset,
  selectUserPresets,
} from '../stores/slices/presets/selectors';
import {
  deletePreset,
  renamePreset,
  savePreset,
} from '../stores/slices/presets/thunks';
import useDialogs from './useDialogs';

/** The preset actions that ask the user something first. */
const usePresetActions = () => {
  const dispatch = useDispatch();
  const store = useStore();
  const {confirmAction, promptName} = useDialogs();

  // Resolves to a free name, one whose preset the user agreed to replace, or null.
  const promptPresetName = async ({title, initialName, ownId}) => {
    const name = await promptName({
      title,
      initialName,
      schema: presetNameSchema,
    });
    const duplicate =
      name && findPresetByName(selectUserPresets(store.getState()), name);
    if (!duplicate || duplicate.id === ownId) {
      return name;
    }
    const isConfirmed = await confirmAction({
      title: `Replace “${duplicate.name}”?`,
      message: 'You already have a preset with this name.',
      confirmTitle: 'Replace',
      isDestructive: true,
    });
    return isConfirmed
      ? name
      : promptPresetName({title, initialName: name, ownId});
  };

  const saveChainAs = async () => {
    const name = await promptPresetName({title: 'Save as a new preset'});
    if (name) {
      await dispatch(savePreset(name));
    }
  };

  const saveChain = () => {
    const preset = selectCurrentPreset(store.getState());
    return preset && !preset.isFactory
      ? dispatch(savePreset(preset.name))
      : saveChainAs();
  };

  const promptRename = async preset => {
    const name = await promptPresetName({
      title: 'Rename preset',
      initialName: preset.name,
      ownId: preset.id,
    });
    if (name) {
      await dispatch(renamePreset(preset, name));
    }
  };

  const confirmDelete = async preset => {
    const isConfirmed = await confirmAction({
      title: `Delete “${preset.name}”?`,
      message: 'This cannot be undone.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deletePreset(preset.id));
    }
  };

  return {saveChain, saveChainAs, promptRename, confirmDelete};
};

export default usePresetActions;
