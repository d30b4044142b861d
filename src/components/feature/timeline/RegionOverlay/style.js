import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

const TINT_ALPHA_HEX = '29';

const createTint = color => ({
  backgroundColor: color + TINT_ALPHA_HEX,
  borderColor: color,
  borderLeftWidth: 1,
  borderRightWidth: 1,
});

export default StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clip: {backgroundColor: colors.raised},
  missingClip: {...createTint(colors.danger), borderWidth: 1},
  loop: createTint(colors.accentPale),
  punch: createTint(colors.danger),
  selection: createTint(colors.heading),
  handle: {
    position: 'absolute',
    width: 7,
    height: 22,
    borderRadius: 3,
    backgroundColor: colors.heading,
  },
  startHandle: {left: -4},
  endHandle: {right: -4},
});
