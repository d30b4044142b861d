import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  field: {gap: spacing.xs},
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  inputWithIcon: {paddingLeft: 40},
  invalid: {borderColor: colors.danger},
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
