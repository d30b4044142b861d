import {Text} from 'react-native-svg';
import {colors, fonts} from '../../../constants/theme';

/** Text inside an Svg chart. */
const AxisLabel = props => (
  <Text
    textAnchor="middle"
    fontFamily={fonts.regular}
    fontSize={11}
    fill={colors.textMuted}
    {...props}
  />
);

export default AxisLabel;
