import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  input: {
    flexGrow: 1,
    maxHeight: 170,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  actions: {alignItems: 'stretch'},
  action: {flex: 1},
});
