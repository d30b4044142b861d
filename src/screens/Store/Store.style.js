import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({footnote: {paddingVertical: spacing.md}});
