import {memo} from 'react';
import {View} from 'react-native';
import styles from './style';

const SEGMENT_COUNT = 32;

const Segments = memo(function Segments({litCount, peakCount, isAlert}) {
  return (
    <View style={styles.meter}>
      {Array.from({length: SEGMENT_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < litCount && (isAlert ? styles.alert : styles.lit),
            index === peakCount - 1 && styles.peak,
          ]}
        />
      ))}
    </View>
  );
});

/** A row of segments lit up to `fraction` (0 to 1), with an optional peak marker. */
const SegmentMeter = ({fraction, peakFraction = 0, isAlert}) => (
  <Segments
    litCount={Math.round(fraction * SEGMENT_COUNT)}
    peakCount={Math.round(peakFraction * SEGMENT_COUNT)}
    isAlert={isAlert}
  />
);

export default SegmentMeter;
