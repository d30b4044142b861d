import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    borderColor: colors.activeBorder,
  },
  error: {borderColor: colors.danger},
  message: {flex: 1, minWidth: 140},
});
