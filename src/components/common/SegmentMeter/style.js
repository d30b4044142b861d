import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/theme';

export default StyleSheet.create({
  meter: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2},
  segment: {
    flex: 1,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.controlBorder,
  },
  lit: {backgroundColor: colors.accentLight},
  alert: {backgroundColor: colors.danger},
  peak: {backgroundColor: colors.heading},
});
