import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  controls: {gap: spacing.xs},
  optionText: {flex: 1, gap: 2},
});
