import {StyleSheet} from 'react-native';
import {spacing} from '../../../src/constants/theme';

export default StyleSheet.create({
  section: {gap: spacing.xs},
  text: {flex: 1},
});
