import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  bars: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
