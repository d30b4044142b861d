import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  status: {gap: spacing.xs, marginBottom: spacing.xs, minHeight: 50},
  clock: {flex: 1},
});
