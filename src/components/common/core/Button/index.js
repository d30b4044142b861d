import {ActivityIndicator} from 'react-native';
import {colors} from '../../../../constants/theme';
import Icon from '../Icon';
import Surface from '../Surface';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

const TEXT_COLORS = {
  primary: 'textOnAccent',
  secondary: 'text',
  danger: 'danger',
};

/** A 56-point pill. `label` is the spoken name where `title` alone is ambiguous. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'secondary',
  isLoading,
  disabled,
  ...props
}) => {
  const isPrimary = variant === 'primary';
  const color = TEXT_COLORS[variant];
  return (
    <Touchable label={label} disabled={disabled || isLoading} {...props}>
      <Surface
        gradient={isPrimary && 'button'}
        style={[styles.button, isPrimary && styles.primary]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text variant="label" color={color} isCentered style={styles.title}>
          {title}
        </Text>
      </Surface>
    </Touchable>
  );
};

export default Button;
