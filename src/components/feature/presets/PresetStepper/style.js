import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {
    flexGrow: 0.5,
    maxHeight: 130,
    flexDirection: 'row',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
  },
  name: {flex: 1, gap: 2, paddingVertical: spacing.sm},
});
