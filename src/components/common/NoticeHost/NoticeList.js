import {View} from 'react-native';
import Card from '../Card';
import Chip from '../Chip';
import Icon from '../core/Icon';
import Text from '../core/Text';
import IconButton from '../IconButton';
import styles from './style';

const ICON_PROPS = {
  info: {name: 'information-outline', color: 'accentPale'},
  success: {name: 'check-circle-outline', color: 'success'},
  error: {name: 'alert-circle-outline', color: 'danger'},
};

const NoticeList = ({notices, onDismiss}) => (
  <View style={styles.list}>
    {notices.map(({kind, message, onUndo}) => (
      <Card key={message} role="alert" style={styles.notice}>
        <Icon {...ICON_PROPS[kind]} />
        <Text style={styles.message}>{message}</Text>
        {onUndo && (
          <Chip
            title="Undo"
            onPress={() => {
              onDismiss();
              onUndo();
            }}
          />
        )}
        <IconButton
          icon="close"
          label="Dismiss message"
          color="textMuted"
          onPress={() => onDismiss()}
        />
      </Card>
    ))}
  </View>
);

export default NoticeList;
