import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

const PASS_BUTTON_SIZE = 48;

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 170,
    gap: 0,
    padding: 0,
    paddingTop: 7,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  recordingCard: {borderColor: colors.danger},
  row: {gap: 0},
  fill: {flexGrow: 1},
  display: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    marginLeft: spacing.sm,
  },
  status: {flexShrink: 1},
  volume: {flex: 1, marginHorizontal: spacing.xs},
  passButton: {
    width: PASS_BUTTON_SIZE,
    height: PASS_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.heading,
  },
  recordingButton: {borderColor: colors.danger, backgroundColor: colors.danger},
});
