import Touchable from '../core/Touchable';
import Pill from '../Pill';

const Chip = ({
  title,
  label = title,
  icon,
  color,
  iconColor,
  isSelected,
  ...props
}) => (
  <Touchable label={label} {...props}>
    <Pill {...{title, icon, color, iconColor, isSelected}} />
  </Touchable>
);

export default Chip;
