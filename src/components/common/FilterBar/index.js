import {ScrollView, View} from 'react-native';
import ChoiceGroup from '../ChoiceGroup';
import styles from './style';

/** A ChoiceGroup on one line that scrolls sideways, out to the screen's edges. */
const FilterBar = props => (
  <View style={styles.bar}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <ChoiceGroup {...props} />
    </ScrollView>
  </View>
);

export default FilterBar;
