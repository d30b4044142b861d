import range from 'lodash/range';
import {View} from 'react-native';
import {formatNumber} from '../../../../domain/parameters';
import useSungPitch from '../../../../hooks/useSungPitch';
import {Row, Text} from '../../../common';
import styles from './style';

const IN_TUNE_CENTS = 10;

const TICKS = range(-50, 51, 5).map(cents => (
  <View key={cents} style={[styles.tick, cents === 0 && styles.centerTick]} />
));

const Tuner = () => {
  const pitch = useSungPitch();
  const offsetText = pitch
    ? `${formatNumber(pitch.cents, {isSigned: true})} cents`
    : 'Sing a note';

  return (
    <Row
      accessible
      role="img"
      aria-label={
        pitch
          ? `Sung note: ${pitch.name}${pitch.octave}, ${offsetText}`
          : 'Sung note: none'
      }>
      <Text
        variant="display"
        color={pitch ? 'heading' : 'textMuted'}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.note}>
        {pitch?.name[0] ?? '–'}
        <Text variant="title" allowFontScaling={false}>
          {pitch?.name[1]}
        </Text>
        <Text variant="heading" color="textMuted" allowFontScaling={false}>
          {pitch?.octave}
        </Text>
      </Text>
      <View style={styles.gauge}>
        <View style={styles.ticks}>
          {TICKS}
          {pitch && (
            <View
              style={[
                styles.needle,
                Math.abs(pitch.cents) <= IN_TUNE_CENTS && styles.inTune,
                {left: `${50 + pitch.cents}%`},
              ]}
            />
          )}
        </View>
        <Row isSpread>
          <Text variant="caption">flat</Text>
          <Text variant="caption" color={pitch ? 'accentPale' : 'textMuted'}>
            {offsetText}
          </Text>
          <Text variant="caption">sharp</Text>
        </Row>
      </View>
    </Row>
  );
};

export default Tuner;
