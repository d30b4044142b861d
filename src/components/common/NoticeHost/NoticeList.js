import {View} from 'react-native';
import {ROUTE_NAMES} from '../../../constants/routeNames';
import {maxFontScales} from '../../../constants/theme';
import useCurrentRouteName from '../../../hooks/useCurrentRouteName';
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

// A toast leaves the header's buttons reachable, except where record controls start right below it.
const HEADER_COVERING_ROUTE_NAMES = [ROUTE_NAMES.recorder, ROUTE_NAMES.looper];

const Notice = ({kind, message, onUndo, onDismiss}) => (
  <Card role="alert" style={styles.notice}>
    <Icon {...ICON_PROPS[kind]} />
    <Text maxFontSizeMultiplier={maxFontScales.compact} style={styles.message}>
      {message}
    </Text>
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
);

const NoticeList = ({notices, onDismiss}) => {
  const routeName = useCurrentRouteName();
  const coversHeader = HEADER_COVERING_ROUTE_NAMES.includes(routeName);

  return (
    <View style={[styles.list, !coversHeader && styles.belowHeader]}>
      {notices.map(notice => (
        <Notice key={notice.message} {...notice} onDismiss={onDismiss} />
      ))}
    </View>
  );
};

export default NoticeList;
