import {StyleSheet} from 'react-native';
import {sizes} from '../../../../constants/theme';

export default StyleSheet.create({
  spinner: {width: 64, height: sizes.touchTarget},
});
