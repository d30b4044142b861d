import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

export default StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 21,
    height: 21,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: {backgroundColor: colors.heading},
});
