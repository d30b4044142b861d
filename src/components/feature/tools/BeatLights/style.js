import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export default StyleSheet.create({
  lights: {flexGrow: 1, minHeight: 48, alignItems: 'stretch', gap: 6},
  light: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  accent: {borderColor: colors.activeBorder},
  lit: {backgroundColor: colors.accentPale},
});
