import {StyleSheet} from 'react-native';
import {opacities, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.lg,
  },
  knob: {width: '33%', alignItems: 'center'},
  target: {alignItems: 'center'},
  disabled: {opacity: opacities.disabled},
});
