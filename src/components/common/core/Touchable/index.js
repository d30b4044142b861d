import {Pressable} from 'react-native';
import styles from './style';

/** The base of every tappable control: a 44-point target that dims when pressed or disabled. */
const Touchable = ({label, role = 'button', disabled, style, ...props}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;
