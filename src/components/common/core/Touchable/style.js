import {StyleSheet} from 'react-native';
import {opacities, sizes} from '../../../../constants/theme';

export default StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
