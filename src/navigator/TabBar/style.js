import {StyleSheet} from 'react-native';
import {colors, contentColumn, spacing} from '../../constants/theme';

export default StyleSheet.create({
  transports: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 0,
  },
  bar: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.card,
  },
  tabs: {...contentColumn, flexDirection: 'row', gap: 0, paddingHorizontal: 0},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  badge: {backgroundColor: colors.inset},
});
