import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flex: 1, padding: 0},
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  controls: {
    position: 'absolute',
    top: spacing.xs,
    right: 10,
    flexDirection: 'row',
  },
});
