import {View} from 'react-native';
import {
  convertValueToPosition,
  formatValue,
  snapToStep,
} from '../../../../domain/parameters';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import useInputReading from '../../../../hooks/useInputReading';
import {Row, SegmentMeter, Text} from '../../../common';
import {createRangeProps} from '../../../common/core/accessibility';
import styles from './style';

/** Shows one `field` of a slot's meter. `definition` is as in domain/parameters. */
const SlotMeter = ({meterIndex, field, definition}) => {
  const [value, setValue] = useInputReading(definition.min);
  useAudioEvent('level', ({slotMeters}) =>
    setValue(snapToStep(definition, slotMeters[meterIndex][field])),
  );
  const valueText = formatValue(definition, value);

  return (
    <View
      role="progressbar"
      {...createRangeProps({definition, value, valueText})}
      style={styles.meter}>
      <Row isSpread>
        <Text variant="caption">{definition.label}</Text>
        <Text variant="label">{valueText}</Text>
      </Row>
      <SegmentMeter fraction={convertValueToPosition(definition, value)} />
    </View>
  );
};

export default SlotMeter;
