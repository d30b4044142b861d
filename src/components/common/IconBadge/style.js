import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

export default StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
