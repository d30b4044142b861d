import {View} from 'react-native';
import styles from './style';

/** Lays knobs out three to a row. */
const KnobGroup = ({children}) => <View style={styles.group}>{children}</View>;

export default KnobGroup;
