import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  favorite: {flex: 1},
  card: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  name: {fontSize: 11},
});
