import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.activeBorder},
  selected: {borderColor: colors.accentLight},
});
