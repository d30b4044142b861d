import {View} from 'react-native';
import Chip from '../Chip';
import styles from './style';

/**
 * Chooses one of `options` ([{value, title, label?}]). With `columnCount` the chips form an even
 * grid, which takes fewer columns when large text needs the width.
 */
const ChoiceGroup = ({
  label,
  options,
  value,
  onChange,
  columnCount,
  disabled,
}) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        title={option.title}
        label={option.label}
        isSelected={option.value === value}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[
          styles.option,
          columnCount && {minWidth: `${Math.floor(1000 / columnCount) / 10}%`},
        ]}
      />
    ))}
  </View>
);

export default ChoiceGroup;
