import {maxFontScales} from '../../../../constants/theme';
import {Surface, Text, Touchable} from '../../../common';
import styles from './style';

/** A mixer's one-letter button. */
const LaneSwitch = ({letter, label, value, onChange}) => (
  <Touchable
    role="switch"
    label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}>
    <Surface gradient={value && 'selected'} style={styles.switch}>
      <Text
        variant="smallLabel"
        color={value && 'textOnAccent'}
        maxFontSizeMultiplier={maxFontScales.compact}>
        {letter}
      </Text>
    </Surface>
  </Touchable>
);

export default LaneSwitch;
