import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  app: {flex: 1},
  scrim: {position: 'absolute', inset: 0, backgroundColor: colors.scrim},
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  actions: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs},
  action: {flex: 1},
});
