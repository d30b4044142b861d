import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  ruler: {
    height: sizes.touchTarget,
    borderRadius: spacing.xs,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  tick: {
    position: 'absolute',
    top: spacing.md,
    bottom: 0,
    paddingLeft: 5,
    borderLeftWidth: 1,
    borderColor: colors.controlBorder,
    pointerEvents: 'none',
  },
});
