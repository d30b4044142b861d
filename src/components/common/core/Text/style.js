import {StyleSheet} from 'react-native';
import {colors, fonts} from '../../../../constants/theme';

const heading = {fontFamily: fonts.heading, color: colors.heading};
const regular = {fontFamily: fonts.regular, color: colors.text};
const semibold = {fontFamily: fonts.semibold, color: colors.text};

export default StyleSheet.create({
  display: {...heading, fontSize: 46},
  title: {...heading, fontSize: 24},
  heading: {...heading, fontSize: 18},
  body: {...regular, fontSize: 14},
  label: {...semibold, fontSize: 15},
  smallLabel: {...semibold, fontSize: 13},
  caption: {...regular, fontSize: 12, color: colors.textMuted},
  centered: {textAlign: 'center'},
});
