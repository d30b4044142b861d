import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useAndroidBack from '../../../hooks/useAndroidBack';
import Button from '../core/Button';
import Text from '../core/Text';
import styles from './style';

const Dialog = ({
  title,
  message,
  confirmTitle,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}) => {
  const insets = useSafeAreaInsets();
  useAndroidBack(true, onCancel);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, {paddingTop: insets.top}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            <Button title="Cancel" onPress={onCancel} style={styles.action} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              title={confirmTitle}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

export default Dialog;
