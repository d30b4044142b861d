import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  lanes: {gap: spacing.sm, paddingBottom: spacing.sm},
  actions: {flexWrap: 'wrap'},
  action: {flexGrow: 1, flexBasis: 140},
});
