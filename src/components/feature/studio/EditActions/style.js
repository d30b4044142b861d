import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  grid: {flexWrap: 'wrap', rowGap: 0, columnGap: 6},
  action: {flexGrow: 1, minWidth: '28%'},
});
