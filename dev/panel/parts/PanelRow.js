import {View} from 'react-native';
import {Row, Text} from '../../../src/components/common';
import styles from './style';

const PanelRow = ({label, hint, children}) => (
  <Row>
    <View style={styles.text}>
      <Text>{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
    {children}
  </Row>
);

export default PanelRow;
