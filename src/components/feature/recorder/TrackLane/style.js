import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  armed: {backgroundColor: colors.danger},
  controls: {marginBottom: -spacing.xs},
  actions: {flexWrap: 'wrap', gap: spacing.xs, marginRight: -spacing.sm},
  action: {flexGrow: 1},
});
