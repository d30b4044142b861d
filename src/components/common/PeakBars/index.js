import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import {createViewScale} from '../../../domain/recorder/timeline';
import styles from './style';

const BAR_PITCH_POINTS = 3;
const BAR_WIDTH_POINTS = 2;
const MIN_HEIGHT_PERCENT = 2;
const MAX_HEIGHT_PERCENT = 94;

export const getBarCount = width => Math.floor(width / BAR_PITCH_POINTS);

// The square root keeps quiet singing visible.
const getHeightPercent = peak =>
  clamp(
    Math.sqrt(peak) * MAX_HEIGHT_PERCENT,
    MIN_HEIGHT_PERCENT,
    MAX_HEIGHT_PERCENT,
  );

/** Draws `bars`, [{frame, peak}], as one path across a parent that is `width` wide. */
const PeakBars = ({bars, view, width, color}) => {
  const scale = createViewScale(view, width);
  const path = bars
    .filter(
      ({frame, peak}) =>
        peak > 0 && inRange(frame, view.startFrame, view.endFrame),
    )
    .map(({frame, peak}) => {
      const height = Math.round(getHeightPercent(peak));
      return `M${scale(frame).toFixed(1)} ${50 - height / 2}v${height}`;
    })
    .join('');

  return path ? (
    <View style={styles.bars}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} 100`}
        preserveAspectRatio="none">
        <Path d={path} stroke={colors[color]} strokeWidth={BAR_WIDTH_POINTS} />
      </Svg>
    </View>
  ) : null;
};

export default PeakBars;
