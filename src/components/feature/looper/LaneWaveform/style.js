import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export default StyleSheet.create({
  waveform: {
    flexGrow: 1,
    minHeight: 28,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
  gridLine: {width: 1, backgroundColor: colors.controlBorder},
});
