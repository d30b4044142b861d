import Icon from '../core/Icon';
import Surface from '../core/Surface';
import styles from './style';

const ICON_SIZE_RATIO = 0.54;

/** An icon in a circle, which is filled with the accent gradient while active. */
const IconBadge = ({icon, isActive, size = 36, color = 'text', style}) => (
  <Surface
    gradient={isActive && 'selected'}
    style={[styles.badge, {width: size, height: size}, style]}>
    <Icon
      name={icon}
      size={Math.round(size * ICON_SIZE_RATIO)}
      color={isActive ? 'textOnAccent' : color}
    />
  </Surface>
);

export default IconBadge;
