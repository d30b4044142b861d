import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export default StyleSheet.create({
  full: {flexGrow: 1, minHeight: 44, flexDirection: 'row', gap: 3},
  compact: {width: 44, height: 24, flexDirection: 'row'},
  column: {flex: 1},
  note: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.activeBorder,
  },
  compactNote: {height: 3, backgroundColor: colors.accentLight},
  activeNote: {backgroundColor: colors.accentLight},
});
