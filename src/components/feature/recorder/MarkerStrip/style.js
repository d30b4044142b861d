import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  track: {height: 18, borderRadius: spacing.xs, backgroundColor: colors.inset},
  summary: {gap: spacing.xs},
});
