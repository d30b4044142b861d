import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/theme';

export default StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 2,
    backgroundColor: colors.heading,
    pointerEvents: 'none',
  },
});
