import {TextInput, View} from 'react-native';
import {colors, maxFontScales} from '../../../constants/theme';
import Icon from '../core/Icon';
import Text from '../core/Text';
import styles from './style';

/** With an `icon`, as in a search field, the label shows as the placeholder. */
const TextField = ({label, icon, error, ...props}) => (
  <View style={styles.field}>
    {!icon && <Text variant="caption">{label}</Text>}
    <View>
      <TextInput
        aria-label={label}
        placeholder={icon && label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.content}
        style={[
          styles.input,
          icon && styles.inputWithIcon,
          error && styles.invalid,
        ]}
        {...props}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" />
        </View>
      )}
    </View>
    {error && (
      <Text role="alert" variant="caption" color="danger">
        {error}
      </Text>
    )}
  </View>
);

export default TextField;
