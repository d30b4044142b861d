import {StyleSheet} from 'react-native';

export default StyleSheet.create({value: {minWidth: 48, textAlign: 'right'}});
