import {StyleSheet} from 'react-native';

export default StyleSheet.create({title: {flex: 1}});
