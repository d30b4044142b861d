import {StyleSheet} from 'react-native';
import {sizes} from '../../../../constants/theme';

export default StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
