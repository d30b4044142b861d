import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flexGrow: 1, gap: 0, paddingVertical: 0},
  header: {paddingVertical: spacing.sm},
  waveform: {
    flexGrow: 1,
    minHeight: 110,
    marginTop: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  zoomControls: {gap: 0, marginRight: -spacing.sm},
  fill: {flex: 1},
});
