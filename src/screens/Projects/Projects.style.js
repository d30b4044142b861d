import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  list: {flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm},
});
