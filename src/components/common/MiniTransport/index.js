import {View} from 'react-native';
import Card from '../Card';
import Text from '../core/Text';
import Touchable from '../core/Touchable';
import IconBadge from '../IconBadge';
import IconButton from '../IconButton';
import styles from './style';

/** The bar above the tabs for something that plays on another tab. */
const MiniTransport = ({icon, title, detail, stopLabel, onOpen, onStop}) => (
  <Card isActive style={styles.bar}>
    <Touchable label={`${title}, open`} onPress={onOpen} style={styles.main}>
      <IconBadge icon={icon} isActive size={30} />
      <View style={styles.text}>
        <Text variant="smallLabel" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Touchable>
    <IconButton icon="stop" label={stopLabel} onPress={onStop} />
  </Card>
);

export default MiniTransport;
