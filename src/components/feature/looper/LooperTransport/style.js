import {StyleSheet} from 'react-native';

export default StyleSheet.create({playButton: {flex: 1}});
