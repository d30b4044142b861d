import {StyleSheet} from 'react-native';

export const HEIGHT = 12;

export default StyleSheet.create({
  meter: {flexGrow: 1, height: HEIGHT},
  // Out of flow, so that the meter's width comes from its container alone.
  segments: {position: 'absolute'},
});
