import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  transport: {justifyContent: 'center', gap: spacing.xs},
  button: {flex: 1, maxWidth: 80, alignItems: 'center', gap: 2},
  recordRing: {
    width: 66,
    height: 66,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.heading,
  },
  recordFill: {
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  recordingFill: {width: 26, height: 26, borderRadius: 6},
});
