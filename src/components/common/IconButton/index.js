import {sizes} from '../../../constants/theme';
import Touchable from '../core/Touchable';
import IconBadge from '../IconBadge';
import styles from './style';

/** `isFilled` draws a circle behind the icon, and `isActive` fills it with the accent. */
const IconButton = ({
  icon,
  isFilled,
  isActive,
  size = sizes.touchTarget,
  color,
  style,
  ...props
}) => (
  <Touchable style={[styles.button, style]} {...props}>
    <IconBadge
      icon={icon}
      isActive={isActive}
      size={size}
      color={color}
      style={!isFilled && styles.unfilled}
    />
  </Touchable>
);

export default IconButton;
