import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  header: {minHeight: sizes.touchTarget, marginTop: -spacing.xs},
  name: {flex: 1},
});
