import {StyleSheet} from 'react-native';
import {colors, contentColumn, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: contentColumn,
  header: {minHeight: sizes.header},
  back: {marginLeft: -spacing.md, marginRight: -spacing.sm},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.sm},
  footer: {paddingTop: spacing.xs, paddingBottom: spacing.md},
});
