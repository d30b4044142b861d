import {StyleSheet} from 'react-native';

export default StyleSheet.create({time: {fontVariant: ['tabular-nums']}});
