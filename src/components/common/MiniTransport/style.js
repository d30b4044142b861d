import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    marginVertical: spacing.xs,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  text: {flex: 1},
});
