import capitalize from 'lodash/capitalize';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {isLaneEmpty} from '../../../../domain/looper';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import {selectHasLoop} from '../../../../stores/slices/looper/selectors';
import {Text} from '../../../common';
import styles from './style';

const COLORS_BY_LANE_STATE = {
  recording: 'danger',
  overdubbing: 'danger',
  playing: 'accentPale',
};

/** Counts in, and then counts bars, while the loop's length is still open. */
const FirstTakeProgress = ({isClosing, beatsPerBar}) => {
  const [beatIndex, setBeatIndex] = useState(null);
  useHeardAudioEvent('loopPosition', ({positionBeats}) =>
    setBeatIndex(Math.floor(positionBeats)),
  );

  if (isClosing) {
    return 'Finishing the bar';
  }
  if (beatIndex === null) {
    return 'Recording';
  }
  return beatIndex < 0
    ? `Starts in ${-beatIndex}`
    : `Recording bar ${Math.floor(beatIndex / beatsPerBar) + 1}`;
};

const describeLane = (lane, hasLoop) => {
  if (!hasLoop && lane.index === 0) {
    return 'Record to begin';
  }
  return lane.mute && lane.state === 'playing'
    ? 'Muted'
    : capitalize(lane.state);
};

const LaneStatus = ({lane, loop}) => {
  const hasLoop = useSelector(selectHasLoop);
  return (
    <Text
      variant="caption"
      color={COLORS_BY_LANE_STATE[lane.state]}
      numberOfLines={1}
      style={styles.status}>
      {isLaneEmpty(lane) || loop.lengthBars ? (
        describeLane(lane, hasLoop)
      ) : (
        <FirstTakeProgress
          isClosing={lane.state !== 'recording'}
          beatsPerBar={loop.beatsPerBar}
        />
      )}
    </Text>
  );
};

export default LaneStatus;
