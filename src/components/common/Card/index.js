import Surface from '../core/Surface';
import styles from './style';

const Card = ({isActive, isSelected, style, ...props}) => (
  <Surface
    gradient={(isActive || isSelected) && 'activeCard'}
    style={[
      styles.card,
      isActive && styles.active,
      isSelected && styles.selected,
      style,
    ]}
    {...props}
  />
);

export default Card;
