import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0},
  name: {flexGrow: 1},
  time: {minWidth: 58, fontVariant: ['tabular-nums']},
});
