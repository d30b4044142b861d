import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  list: {gap: spacing.sm},
  badge: {marginHorizontal: spacing.xs},
});
