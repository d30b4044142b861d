import Card from '../Card';
import Chip from '../Chip';
import Icon from '../core/Icon';
import Text from '../core/Text';
import styles from './style';

/** A banner for a lasting condition, with an optional action that resolves it. */
const InlineNotice = ({
  message,
  icon = 'alert-circle-outline',
  isError,
  actionTitle,
  onAction,
}) => (
  <Card role="alert" style={[styles.notice, isError && styles.error]}>
    <Icon name={icon} color={isError ? 'danger' : 'accentPale'} />
    <Text variant="caption" color="text" style={styles.message}>
      {message}
    </Text>
    {actionTitle && <Chip title={actionTitle} onPress={onAction} />}
  </Card>
);

export default InlineNotice;
