import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {gradients} from '../../../../constants/theme';
import styles from './style';

/** A View filled with one of the theme's gradients while `gradient` names one. */
const Surface = ({gradient, style, children, ...props}) => (
  <View style={[styles.surface, style]} {...props}>
    {gradient && (
      <LinearGradient
        colors={gradients[gradient]}
        style={StyleSheet.absoluteFill}
      />
    )}
    {children}
  </View>
);

export default Surface;
