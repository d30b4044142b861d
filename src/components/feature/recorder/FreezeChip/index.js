import {useDispatch, useSelector} from 'react-redux';
import {hasClips} from '../../../../domain/recorder/project';
import {trackUnfrozen} from '../../../../stores/slices/recorder';
import {freezeTrack} from '../../../../stores/slices/recorder/freezing';
import {
  selectIsRecording,
  selectJobPercent,
} from '../../../../stores/slices/recorder/selectors';
import {Chip} from '../../../common';

/** Freezes a track, cancels a freeze under way, or unfreezes it. */
const FreezeChip = ({track, style}) => {
  const dispatch = useDispatch();
  const percent = useSelector(state => selectJobPercent(state, track.id));
  const isRecording = useSelector(selectIsRecording);
  const unfreezeTrack = () => dispatch(trackUnfrozen(track.id));

  return percent === null ? (
    <Chip
      role="switch"
      aria-checked={track.frozen}
      icon="snowflake"
      title={track.frozen ? 'Frozen' : 'Freeze'}
      label={`Freeze ${track.name}`}
      isSelected={track.frozen}
      disabled={!hasClips(track) || isRecording}
      onPress={
        track.frozen ? unfreezeTrack : () => dispatch(freezeTrack(track.id))
      }
      style={style}
    />
  ) : (
    <Chip
      icon="close"
      title={`${percent}%`}
      label={`Cancel freezing ${track.name}, ${percent}% done`}
      onPress={unfreezeTrack}
      style={style}
    />
  );
};

export default FreezeChip;
