import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export default StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
    overflow: 'hidden',
  },
  fill: {flex: 1, transformOrigin: 'left'},
});
