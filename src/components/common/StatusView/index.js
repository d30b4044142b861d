import {ActivityIndicator, View} from 'react-native';
import {colors} from '../../../constants/theme';
import Button from '../core/Button';
import Text from '../core/Text';
import IconBadge from '../IconBadge';
import styles from './style';

/** An empty, loading, locked or error state, which says what to do next. */
const StatusView = ({
  icon,
  isLoading,
  title,
  message,
  actionTitle,
  onAction,
}) => (
  <View style={styles.container}>
    {isLoading ? (
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.accent}
      />
    ) : (
      <IconBadge icon={icon} size={64} color="accentLight" />
    )}
    <Text variant="heading" isCentered>
      {title}
    </Text>
    {message ? (
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    ) : null}
    {actionTitle && (
      <Button
        variant="primary"
        title={actionTitle}
        onPress={onAction}
        style={styles.action}
      />
    )}
  </View>
);

export default StatusView;
