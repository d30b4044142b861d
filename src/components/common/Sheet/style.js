import {StyleSheet} from 'react-native';
import {colors, contentColumn, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.inset,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  content: contentColumn,
  fill: {flex: 1},
});
