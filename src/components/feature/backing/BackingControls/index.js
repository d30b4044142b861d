import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import useDialogs from '../../../../hooks/useDialogs';
import {
  backingTrackChanged,
  projectChanged,
} from '../../../../stores/slices/recorder';
import {Chip, Row, Text, Toggle} from '../../../common';
import {VolumeSlider} from '../../../common/Slider/mixControls';
import styles from './style';

const ToggleRow = ({title, description, ...toggleProps}) => (
  <Row>
    <View style={styles.optionText}>
      <Text variant="smallLabel">{title}</Text>
      <Text variant="caption">{description}</Text>
    </View>
    <Toggle label={title} accessibilityHint={description} {...toggleProps} />
  </Row>
);

const BackingControls = ({backingTrack}) => {
  const dispatch = useDispatch();
  const {confirmAction} = useDialogs();
  const {name, volume, isStereo, voiceCancelled, keepsBass} = backingTrack;
  const changeBacking = changes => dispatch(backingTrackChanged(changes));

  const confirmRemove = async () => {
    const isConfirmed = await confirmAction({
      title: `Remove “${name}”?`,
      message: 'The original song stays where you imported it from.',
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(projectChanged({backingTrack: null}));
    }
  };

  return (
    <View style={styles.controls}>
      <VolumeSlider name={name} volume={volume} onChange={changeBacking} />
      <ToggleRow
        title="Voice cancel"
        description={
          isStereo
            ? 'Removes the lead vocal in the center.'
            : 'Voice cancel needs a stereo track.'
        }
        value={voiceCancelled}
        disabled={!isStereo}
        onChange={value => changeBacking({voiceCancelled: value})}
      />
      {voiceCancelled && (
        <ToggleRow
          title="Keep the bass"
          description="Brings back the bass and the kick drum."
          value={keepsBass}
          onChange={value => changeBacking({keepsBass: value})}
        />
      )}
      <Chip
        icon="delete"
        title="Remove backing track"
        onPress={confirmRemove}
      />
    </View>
  );
};

export default BackingControls;
