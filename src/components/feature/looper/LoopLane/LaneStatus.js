import capitalize from 'lodash/capitalize';
import {useState} from 'react';
import {isLaneEmpty} from '../../../../domain/looper';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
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

const LaneStatus = ({lane, loop}) => (
  <Text
    variant="caption"
    color={COLORS_BY_LANE_STATE[lane.state]}
    numberOfLines={1}
    style={styles.status}>
    {isLaneEmpty(lane) || loop.lengthBars ? (
      capitalize(lane.state)
    ) : (
      <FirstTakeProgress
        isClosing={lane.state !== 'recording'}
        beatsPerBar={loop.beatsPerBar}
      />
    )}
  </Text>
);

export default LaneStatus;
