import {StyleSheet} from 'react-native';
import {opacities, sizes} from '../../../constants/theme';

export default StyleSheet.create({
  label: {minWidth: 48},
  track: {flex: 1},
  slider: {height: sizes.touchTarget},
  value: {minWidth: 56, textAlign: 'right'},
  disabled: {opacity: opacities.disabled},
});
