import {useDispatch, useSelector} from 'react-redux';
import useDialogs from '../../../../hooks/useDialogs';
import useServices from '../../../../hooks/useServices';
import {selectCurrentPreset} from '../../../../stores/slices/presets/selectors';
import {
  assignFavorite,
  recallFavorite,
} from '../../../../stores/slices/presets/thunks';
import FavoriteBar from '../../presets/FavoriteBar';

/** A tap recalls a favorite. A tap on an empty one offers to store the current preset there. */
const LiveFavorites = () => {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const {confirmAction} = useDialogs();
  const currentPreset = useSelector(selectCurrentPreset);

  const offerAssignment = async slot => {
    const isConfirmed = await confirmAction({
      title: `Favorite ${slot} is empty`,
      message: `Assign “${currentPreset.name}”, as it was last saved?`,
      confirmTitle: 'Assign',
    });
    if (isConfirmed) {
      await dispatch(assignFavorite({slot, presetId: currentPreset.id}));
    }
  };

  const handlePress = (slot, preset) => {
    if (!preset && currentPreset) {
      offerAssignment(slot);
    } else {
      dispatch(recallFavorite(slot));
      haptics.triggerImpact();
    }
  };

  return (
    <FavoriteBar selectedPresetId={currentPreset?.id} onPress={handlePress} />
  );
};

export default LiveFavorites;
