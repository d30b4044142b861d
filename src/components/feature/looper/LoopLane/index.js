import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  getLaneName,
  getVersionsAfterUndo,
  isLaneEmpty,
  isLaneRecording,
  isLaneRunning,
} from '../../../../domain/looper';
import {laneChanged} from '../../../../stores/slices/looper';
import {
  selectLane,
  selectLoop,
} from '../../../../stores/slices/looper/selectors';
import {
  clearLane,
  toggleLaneMute,
  toggleLanePlayback,
  undoLane,
} from '../../../../stores/slices/looper/thunks';
import {Card, IconButton, Row, Text} from '../../../common';
import {VolumeSlider} from '../../../common/Slider/mixControls';
import LaneWaveform from '../LaneWaveform';
import LaneStatus from './LaneStatus';
import PassButton from './PassButton';
import styles from './style';

const BUTTON_SIZE = 38;

const LoopLane = ({index}) => {
  const dispatch = useDispatch();
  const lane = useSelector(state => selectLane(state, index));
  const loop = useSelector(selectLoop);
  const name = getLaneName(lane);
  const isEmpty = isLaneEmpty(lane);
  const isRunning = isLaneRunning(lane);

  return (
    <Card
      role="group"
      aria-label={name}
      isActive={isRunning}
      style={[styles.card, isLaneRecording(lane) && styles.recordingCard]}>
      <Row style={[styles.row, styles.fill]}>
        <PassButton lane={lane} />
        <View style={styles.display}>
          <Row>
            <Text variant="smallLabel">{name}</Text>
            <LaneStatus lane={lane} loop={loop} />
          </Row>
          <LaneWaveform lane={lane} loop={loop} />
        </View>
        <IconButton
          role="switch"
          aria-checked={lane.mute}
          label={`Mute ${name}`}
          icon={lane.mute ? 'volume-off' : 'volume-high'}
          size={BUTTON_SIZE}
          isActive={lane.mute}
          disabled={isEmpty}
          onPress={() => dispatch(toggleLaneMute(index))}
        />
        <IconButton
          label={`${isRunning ? 'Stop' : 'Play'} ${name}`}
          icon={isRunning ? 'stop' : 'play'}
          size={BUTTON_SIZE}
          isFilled
          disabled={isEmpty}
          onPress={() => dispatch(toggleLanePlayback(index))}
        />
      </Row>
      <Row style={styles.row}>
        <View style={styles.volume}>
          <VolumeSlider
            name={name}
            volume={lane.volume}
            onChange={changes => dispatch(laneChanged({index, ...changes}))}
          />
        </View>
        <IconButton
          label={isEmpty ? `Restore ${name}` : `Undo overdub on ${name}`}
          icon="undo"
          size={BUTTON_SIZE}
          disabled={getVersionsAfterUndo(lane, loop).length === 0}
          onPress={() => dispatch(undoLane(index))}
        />
        <IconButton
          label={`Clear ${name}`}
          icon="delete-outline"
          size={BUTTON_SIZE}
          disabled={isEmpty}
          onPress={() => dispatch(clearLane(index))}
        />
      </Row>
    </Card>
  );
};

export default LoopLane;
