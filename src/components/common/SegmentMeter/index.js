import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import styles, {HEIGHT} from './style';

const SEGMENT_COUNT = 32;
// In view box units.
const SEGMENT_PITCH = 10;
const SEGMENT_DASHES = [7.5, 2.5];

// One dashed line draws a run of segments, so a level event updates two elements instead of 32.
const SegmentRun = memo(function SegmentRun({startIndex = 0, endIndex, color}) {
  return (
    <Line
      x1={startIndex * SEGMENT_PITCH}
      x2={endIndex * SEGMENT_PITCH}
      y1={HEIGHT / 2}
      y2={HEIGHT / 2}
      stroke={color}
      strokeWidth={HEIGHT}
      strokeDasharray={SEGMENT_DASHES}
    />
  );
});

/** A row of segments lit up to `fraction` (0 to 1), with an optional peak marker. */
const SegmentMeter = ({fraction, peakFraction = 0, isAlert}) => {
  const peakCount = Math.round(peakFraction * SEGMENT_COUNT);
  return (
    <View style={styles.meter}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${SEGMENT_COUNT * SEGMENT_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.segments}>
        <SegmentRun endIndex={SEGMENT_COUNT} color={colors.controlBorder} />
        <SegmentRun
          endIndex={Math.round(fraction * SEGMENT_COUNT)}
          color={isAlert ? colors.danger : colors.accentLight}
        />
        {peakCount > 0 && (
          <SegmentRun
            startIndex={peakCount - 1}
            endIndex={peakCount}
            color={colors.heading}
          />
        )}
      </Svg>
    </View>
  );
};

export default SegmentMeter;
