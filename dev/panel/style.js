import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../src/constants/theme';

export default StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fill: {flex: 1},
  statusLine: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
  },
  pedalGrid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pedalCell: {flexBasis: '30%', flexGrow: 1, flexShrink: 1},
});
