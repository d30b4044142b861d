import Icon from '../core/Icon';
import Surface from '../core/Surface';
import Text from '../core/Text';
import styles from './style';

/** A small label that cannot be tapped. Chip is its tappable form. */
const Pill = ({title, icon, color = 'text', iconColor = color, isSelected}) => (
  <Surface
    gradient={isSelected && 'selected'}
    style={[styles.pill, isSelected && styles.selected]}>
    {icon && (
      <Icon
        name={icon}
        size={15}
        color={isSelected ? 'textOnAccent' : iconColor}
      />
    )}
    <Text
      variant="smallLabel"
      color={isSelected ? 'textOnAccent' : color}
      isCentered
      style={styles.title}>
      {title}
    </Text>
  </Surface>
);

export default Pill;
