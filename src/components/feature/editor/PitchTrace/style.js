import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  legend: {marginTop: spacing.xs},
  hint: {flex: 1, textAlign: 'right'},
});
