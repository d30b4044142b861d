import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {StatusView} from '../../components/common';
import styles from './Failure.style';

const DESCRIPTIONS_BY_CODE = {
  databaseTooNew: {
    title: 'Update Emberlark',
    message:
      'Your presets and projects were saved by a newer version. They are untouched, and will open after you update.',
  },
  databaseUnreadable: {
    title: 'Your library could not be opened',
    message:
      'Nothing has been deleted or replaced. Check that the phone has free space, restart it and try again.',
  },
};

const DEFAULT_DESCRIPTION = {
  title: 'Something went wrong',
  message: 'Your presets and recordings are safe.',
};

const FailureScreen = ({error, resetErrorBoundary}) => {
  const {title, message} =
    DESCRIPTIONS_BY_CODE[error.code] ?? DEFAULT_DESCRIPTION;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon="alert-circle-outline"
          title={title}
          message={`${message}\n\n${error.message}`}
          actionTitle="Try again"
          onAction={() => resetErrorBoundary()}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

export default FailureScreen;
