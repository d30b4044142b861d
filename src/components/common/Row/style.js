import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  spread: {justifyContent: 'space-between'},
});
