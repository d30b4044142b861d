import {View} from 'react-native';
import {colors} from '../../../../constants/theme';
import styles from './style';

/** A thin bar that is filled up to `fraction` (0 to 1). */
const FillBar = ({fraction, color}) => (
  <View style={styles.track}>
    <View
      style={[
        styles.fill,
        {backgroundColor: colors[color], transform: [{scaleX: fraction}]},
      ]}
    />
  </View>
);

export default FillBar;
