import range from 'lodash/range';
import {memo} from 'react';
import {View} from 'react-native';
import {formatNumber} from '../../../../domain/parameters';
import useSungPitch from '../../../../hooks/useSungPitch';
import {Row, Text} from '../../../common';
import styles from './style';

const IN_TUNE_CENTS = 10;

// The tuner renders 30 times a second, so its fixed parts are created once.
const FLAT_LABEL = <Text variant="caption">flat</Text>;
const SHARP_LABEL = <Text variant="caption">sharp</Text>;
const TICKS = range(-50, 51, 5).map(cents => (
  <View key={cents} style={[styles.tick, cents === 0 && styles.centerTick]} />
));

const NoteName = memo(function NoteName({name, octave}) {
  return (
    <Text
      variant="display"
      color={name ? 'heading' : 'textMuted'}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.note}>
      {name?.[0] ?? '–'}
      <Text variant="title" allowFontScaling={false}>
        {name?.[1]}
      </Text>
      <Text variant="heading" color="textMuted" allowFontScaling={false}>
        {octave}
      </Text>
    </Text>
  );
});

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
      <NoteName name={pitch?.name} octave={pitch?.octave} />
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
          {FLAT_LABEL}
          <Text variant="caption" color={pitch ? 'accentPale' : 'textMuted'}>
            {offsetText}
          </Text>
          {SHARP_LABEL}
        </Row>
      </View>
    </Row>
  );
};

export default Tuner;
