import {View} from 'react-native';
import Touchable from '../core/Touchable';
import styles from './style';

const Toggle = ({value, onChange, ...props}) => (
  <Touchable
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    {...props}>
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  </Touchable>
);

export default Toggle;
