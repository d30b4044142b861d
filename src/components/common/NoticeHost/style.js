import {StyleSheet} from 'react-native';
import {colors, contentColumn, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  list: {...contentColumn, marginTop: spacing.xs},
  belowHeader: {marginTop: sizes.header},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header - 2 * spacing.xs,
    paddingVertical: 0,
    paddingRight: 0,
    borderColor: colors.activeBorder,
    backgroundColor: colors.raised,
  },
  message: {flex: 1, paddingVertical: spacing.xs},
});
