import times from 'lodash/times';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import {selectIsMetronomeOn} from '../../../../stores/slices/tools/selectors';
import {Row, Surface, Text} from '../../../common';
import styles from './style';

const BeatLights = ({beatsPerBar}) => {
  const isOn = useSelector(selectIsMetronomeOn);
  const [litIndex, setLitIndex] = useState(null);
  useHeardAudioEvent('beat', ({beatIndex}) => setLitIndex(beatIndex));
  if (!isOn && litIndex !== null) {
    setLitIndex(null);
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={
        litIndex === null
          ? 'Beat: stopped'
          : `Beat ${litIndex + 1} of ${beatsPerBar}`
      }
      style={styles.lights}>
      {times(beatsPerBar, index => (
        <Surface
          key={index}
          gradient={index === 0 && litIndex === 0 && 'selected'}
          style={[
            styles.light,
            index === 0 && styles.accent,
            index === litIndex && styles.lit,
          ]}>
          <Text
            variant="heading"
            color={index === litIndex ? 'textOnAccent' : 'textMuted'}>
            {index + 1}
          </Text>
        </Surface>
      ))}
    </Row>
  );
};

export default BeatLights;
