import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flex: 1, minHeight: 100, padding: 0},
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  summary: {paddingRight: spacing.xl},
  topControl: {position: 'absolute', top: spacing.xs, right: 10},
  editButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
});
