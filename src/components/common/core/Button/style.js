import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  primary: {borderColor: colors.accentLight, backgroundColor: colors.accent},
  title: {flexShrink: 1},
});
