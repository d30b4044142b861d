import times from 'lodash/times';
import {View} from 'react-native';
import {
  isLaneEmpty,
  isLaneRecording,
  isLaneRunning,
} from '../../../../domain/looper';
import useLayoutWidth from '../../../../hooks/useLayoutWidth';
import LoopPeaks from './LoopPeaks';
import LoopPlayhead from './LoopPlayhead';
import PassPeaks from './PassPeaks';
import styles from './style';

const MAX_GRID_CELL_COUNT = 16;

const LaneContent = ({lane, loop, width}) => {
  // Until the first take ends, the display shows one bar at a time.
  const barCount = loop.lengthBars ?? 1;
  const beatCount = barCount * loop.beatsPerBar;
  const cellCount = [beatCount, barCount, 1].find(
    count => count <= MAX_GRID_CELL_COUNT,
  );
  const isRunning = isLaneRunning(lane);

  return (
    <>
      {times(cellCount - 1, index => (
        <View key={index} style={styles.gridLine} />
      ))}
      <LoopPeaks
        peaks={lane.versions.at(-1).peaks}
        width={width}
        color={isRunning && !lane.mute ? 'accentLight' : 'textMuted'}
      />
      {(isLaneRecording(lane) || !loop.lengthBars) && (
        <PassPeaks key={beatCount} beatCount={beatCount} width={width} />
      )}
      {isRunning && <LoopPlayhead beatCount={beatCount} width={width} />}
    </>
  );
};

/** One lap of a lane, with its beats and its position. */
const LaneWaveform = ({lane, loop}) => {
  const [width, onLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.waveform}>
      {!isLaneEmpty(lane) && (
        <LaneContent lane={lane} loop={loop} width={width} />
      )}
    </View>
  );
};

export default LaneWaveform;
