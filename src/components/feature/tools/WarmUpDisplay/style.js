import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  card: {flexGrow: 1, maxHeight: 540},
  notes: {flexGrow: 1},
  readout: {flex: 1, alignItems: 'center'},
  note: {height: 54, lineHeight: 54},
});
