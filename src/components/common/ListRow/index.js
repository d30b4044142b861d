import {View} from 'react-native';
import Card from '../Card';
import Icon from '../core/Icon';
import Text from '../core/Text';
import Touchable from '../core/Touchable';
import IconBadge from '../IconBadge';
import styles from './style';

/**
 * A card with a title and subtitle, tappable if it has `onPress`. `trailingIcon` is part of that
 * target. `trailing` sits beside it, so it can hold a control of its own.
 */
const ListRow = ({
  title,
  subtitle,
  label = [title, subtitle].filter(Boolean).join(', '),
  icon,
  isIconActive,
  leading = icon && <IconBadge icon={icon} isActive={isIconActive} />,
  trailingIcon,
  trailing,
  isSelected,
  ...touchableProps
}) => {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          color={isSelected ? 'accentLight' : 'textMuted'}
        />
      )}
    </>
  );
  return (
    <Card isSelected={isSelected} style={styles.card}>
      {touchableProps.onPress ? (
        <Touchable label={label} style={styles.main} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
};

export default ListRow;
