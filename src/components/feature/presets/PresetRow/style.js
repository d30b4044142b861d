import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  trailing: {gap: 0, marginRight: -spacing.sm},
});
