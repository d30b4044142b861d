import {View} from 'react-native';
import styles from './style';

/** Draws a pattern's notes as steps, with the one at `activeIndex` lit. */
const PatternContour = ({semitones, activeIndex, isCompact}) => {
  const topSemitones = Math.max(...semitones);
  return (
    <View aria-hidden style={isCompact ? styles.compact : styles.full}>
      {semitones.map((noteSemitones, index) => (
        <View key={index} style={styles.column}>
          <View style={{flexGrow: topSemitones - noteSemitones}} />
          <View
            style={[
              isCompact ? styles.compactNote : styles.note,
              index === activeIndex && styles.activeNote,
            ]}
          />
          <View style={{flexGrow: noteSemitones}} />
        </View>
      ))}
    </View>
  );
};

export default PatternContour;
