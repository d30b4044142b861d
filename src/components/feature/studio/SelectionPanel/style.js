import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.xs},
  title: {flex: 1},
});
