import NativeSlider from '@react-native-community/slider';
import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import {formatValue, snapToStep} from '../../../domain/parameters';
import {createAdjustableProps} from '../core/accessibility';
import Text from '../core/Text';
import Row from '../Row';
import styles from './style';

/** A one-line linear slider with its name and value. It takes the same props as Knob. */
const Slider = ({
  definition,
  value,
  onChange,
  label = definition.label,
  valueText = formatValue(definition, value),
  disabled,
}) => (
  <Row
    {...createAdjustableProps({
      definition,
      label,
      value,
      valueText,
      onChange,
      disabled,
    })}
    style={disabled && styles.disabled}>
    <Text variant="caption" style={styles.label}>
      {definition.label}
    </Text>
    <View aria-hidden style={styles.track}>
      {/* The library reads a value of 0 as unset, so its range starts at 0. */}
      <NativeSlider
        maximumValue={definition.max - definition.min}
        step={definition.step}
        value={value - definition.min}
        disabled={disabled}
        onValueChange={offset =>
          onChange(snapToStep(definition, definition.min + offset))
        }
        minimumTrackTintColor={colors.accentLight}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.heading}
        tapToSeek
        style={styles.slider}
      />
    </View>
    <Text variant="smallLabel" style={styles.value}>
      {valueText}
    </Text>
  </Row>
);

export default Slider;
