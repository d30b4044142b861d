import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexGrow: 1, maxHeight: 220, flexDirection: 'row', gap: spacing.sm},
});
