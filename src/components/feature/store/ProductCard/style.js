import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  header: {gap: spacing.md},
  name: {flex: 1},
  description: {lineHeight: 20},
});
