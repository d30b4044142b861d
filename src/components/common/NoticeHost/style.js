import {StyleSheet} from 'react-native';
import {colors, contentColumn, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  list: contentColumn,
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: 0,
    borderColor: colors.activeBorder,
    backgroundColor: colors.raised,
  },
  message: {flex: 1, paddingVertical: spacing.xs},
});
