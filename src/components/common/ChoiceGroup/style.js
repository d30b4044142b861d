import {StyleSheet} from 'react-native';

const HALF_GAP = 3;

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_GAP},
  option: {maxWidth: '100%', paddingHorizontal: HALF_GAP},
});
