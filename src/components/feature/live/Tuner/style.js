import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  note: {width: 70, height: 50, lineHeight: 50},
  gauge: {flex: 1, gap: spacing.xs},
  ticks: {
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: {
    width: 1,
    height: 16,
    backgroundColor: colors.textMuted,
    opacity: 0.45,
  },
  centerTick: {height: 24, opacity: 1},
  needle: {
    position: 'absolute',
    width: 4,
    height: 26,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.accentLight,
  },
  inTune: {backgroundColor: colors.success},
});
