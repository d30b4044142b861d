import {StyleSheet} from 'react-native';
import {LANE_BUTTON_MARGIN} from '../Lane/style';

export default StyleSheet.create({badge: {margin: LANE_BUTTON_MARGIN}});
