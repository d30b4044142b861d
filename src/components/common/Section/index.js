import {View} from 'react-native';
import Text from '../core/Text';
import styles from './style';

const Section = ({title, children}) => (
  <View style={styles.section}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
    {children}
  </View>
);

export default Section;
