import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/theme';

export const LANE_BUTTON_SIZE = 34;
export const LANE_BUTTON_MARGIN = (sizes.touchTarget - LANE_BUTTON_SIZE) / 2;

export default StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.xs},
  header: {gap: 0, marginHorizontal: -LANE_BUTTON_MARGIN},
  title: {flex: 1, paddingHorizontal: spacing.xs},
  nameRow: {gap: 2},
  name: {flexShrink: 1},
  timeline: {
    height: 56,
    justifyContent: 'center',
    borderRadius: spacing.xs,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  waveform: {position: 'absolute', inset: 0},
  silenced: {opacity: 0.35},
  switch: {
    width: LANE_BUTTON_SIZE,
    height: LANE_BUTTON_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
