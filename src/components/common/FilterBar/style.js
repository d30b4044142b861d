import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  bar: {marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: spacing.lg},
});
