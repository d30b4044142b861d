import {useNavigation} from '@react-navigation/native';
import range from 'lodash/range';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {PRODUCT_IDS} from '../../../../domain/products';
import useOpenStore from '../../../../hooks/useOpenStore';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {
  selectArmableChannelCount,
  selectIsRecording,
} from '../../../../stores/slices/recorder/selectors';
import {setInputChannel} from '../../../../stores/slices/recorder/trackThunks';
import {Chip, ChoiceGroup, Row} from '../../../common';
import {PanSlider, VolumeSlider} from '../../../common/Slider/mixControls';
import FreezeChip from '../FreezeChip';
import TrackMenu from '../TrackMenu';
import styles from './style';

const TrackControls = ({track, input, onChange}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const {hasStudioEditor} = useSelector(selectAccess);
  const channelCount = useSelector(selectArmableChannelCount);
  const isRecording = useSelector(selectIsRecording);
  const {id: trackId, name} = track;

  return (
    <View style={styles.controls}>
      <VolumeSlider name={name} volume={track.volume} onChange={onChange} />
      <PanSlider name={name} pan={track.pan} onChange={onChange} />
      {input && channelCount > 1 && (
        <ChoiceGroup
          label={`${name} input`}
          options={range(channelCount).map(channelIndex => ({
            value: channelIndex,
            title: `Input ${channelIndex + 1}`,
          }))}
          value={input.channelIndex}
          disabled={isRecording}
          onChange={channelIndex =>
            dispatch(setInputChannel({trackId, channelIndex}))
          }
        />
      )}
      <Row style={styles.actions}>
        <Chip
          icon="tune-variant"
          title="Effects"
          label={`Effects of ${name}`}
          onPress={() => navigation.navigate(ROUTE_NAMES.track, {trackId})}
          style={styles.action}
        />
        <Chip
          icon={hasStudioEditor ? 'content-cut' : 'lock'}
          title="Edit"
          label={`Edit ${name}${hasStudioEditor ? '' : ', locked'}`}
          disabled={isRecording}
          onPress={() =>
            hasStudioEditor
              ? navigation.navigate(ROUTE_NAMES.studioEditor, {trackId})
              : openStore(PRODUCT_IDS.studio)
          }
          style={styles.action}
        />
        <FreezeChip track={track} style={styles.action} />
        <TrackMenu track={track} />
      </Row>
    </View>
  );
};

export default TrackControls;
