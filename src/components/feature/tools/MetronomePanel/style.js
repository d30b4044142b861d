import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  tempoCard: {flexGrow: 1, maxHeight: 540, paddingBottom: spacing.xs},
  readout: {flexGrow: 2},
  bpm: {fontSize: 72, lineHeight: 76, fontVariant: ['tabular-nums']},
  clickCard: {gap: spacing.xs, paddingBottom: spacing.xs},
});
