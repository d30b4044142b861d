import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flexGrow: 1, maxHeight: 420, gap: spacing.md, padding: spacing.lg},
  lanes: {flexGrow: 1, gap: spacing.sm},
  lane: {flexGrow: 1, minHeight: 24},
});
