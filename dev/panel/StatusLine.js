import {View} from 'react-native';
import {Text} from '../../src/components/common';
import {pageStatus, useValues} from '../browser/state';
import styles from './style';

const getMessage = ({isDisconnected, activeInput}) => {
  if (isDisconnected) {
    return 'The dev server stopped. Start it again and reload.';
  }
  return activeInput === 'fallbackSinger'
    ? 'No microphone found: playing a synthesized singer'
    : null;
};

/** Sits above the app, so that it shows while the panel is folded away. */
const StatusLine = () => {
  const message = getMessage(useValues(pageStatus));
  return (
    message && (
      <View role="status" style={styles.statusLine}>
        <Text variant="caption" color="accentPale" isCentered>
          {message}
        </Text>
      </View>
    )
  );
};

export default StatusLine;
