import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {colors} from '../../../../constants/theme';

/** Decorative: the control around it carries the spoken name. */
const Icon = ({name, size = 20, color = 'text'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
  />
);

export default Icon;
