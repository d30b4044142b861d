import {View} from 'react-native';
import styles from './style';

/** Lays children out side by side. `isSpread` pushes them to both ends. */
const Row = ({isSpread, style, ...props}) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...props} />
);

export default Row;
