import {useDispatch} from 'react-redux';
import usePresetActions from '../../../../hooks/usePresetActions';
import {assignFavorite} from '../../../../stores/slices/presets/thunks';
import {Button, Sheet, Text} from '../../../common';
import FavoriteBar from '../FavoriteBar';

const PresetActionSheet = ({preset, onClose}) => {
  const dispatch = useDispatch();
  const {promptRename, confirmDelete} = usePresetActions();

  const toggleFavorite = (slot, assignedPreset) =>
    dispatch(
      assignFavorite({
        slot,
        presetId: assignedPreset?.id === preset.id ? null : preset.id,
      }),
    );
  const closeAndRun = action => {
    onClose();
    action(preset);
  };

  return (
    <Sheet isOpen title={preset.name} onClose={onClose}>
      {preset.isFactory && <Text color="textMuted">{preset.description}</Text>}
      <Text variant="smallLabel">Assign to a favorite</Text>
      <FavoriteBar
        selectedPresetId={preset.id}
        labelPrefix="Assign to favorite"
        onPress={toggleFavorite}
      />
      {preset.isFactory ? (
        <Text variant="caption">
          Factory presets are read-only. Load this one and use Save as to make
          your own.
        </Text>
      ) : (
        <>
          <Button
            icon="pencil"
            title="Rename"
            onPress={() => closeAndRun(promptRename)}
          />
          <Button
            icon="delete-outline"
            title="Delete"
            variant="danger"
            onPress={() => closeAndRun(confirmDelete)}
          />
        </>
      )}
    </Sheet>
  );
};

export default PresetActionSheet;
