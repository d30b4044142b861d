import {View} from 'react-native';
import {Icon, Touchable} from '../../../common';
import laneStyles from '../Lane/style';
import styles from './style';

const ArmSwitch = ({isArmed, ...props}) => (
  <Touchable role="switch" aria-checked={isArmed} {...props}>
    <View style={[laneStyles.switch, isArmed && styles.armed]}>
      <Icon name="record" color={isArmed ? 'textOnAccent' : 'danger'} />
    </View>
  </Touchable>
);

export default ArmSwitch;
