import {useContext} from 'react';
import {Text as NativeText} from 'react-native';
import {colors} from '../../../../constants/theme';
import MaxFontScaleContext from '../../../../context/MaxFontScaleContext';
import styles from './style';

/** `variant` is a key of style.js, and `color` a key of the theme's colors. */
const Text = ({variant = 'body', color, isCentered, style, ...props}) => (
  <NativeText
    maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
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
