import {Text as NativeText} from 'react-native';
import {colors} from '../../../../constants/theme';
import styles from './style';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of style.js, and `color` a key of the theme's colors. */
const Text = ({variant = 'body', color, isCentered, style, ...props}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles[variant],
      color && {color: colors[color]},
      isCentered && styles.centered,
      style,
    ]}
    {...props}
  />
);

export default Text;
