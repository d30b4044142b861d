import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {loadAsync} from 'expo-font';
import {hideAsync, preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import styles from './App.style';
import {StatusView} from './components/common';
import DialogProvider from './components/common/Dialog/DialogProvider';
import NoticeHost from './components/common/NoticeHost';
import {FONT_ASSETS} from './constants/fontAssets';
import ServicesContext from './context/ServicesContext';
import RootNavigator from './navigator/RootNavigator';
import FailureScreen from './screens/Failure/Failure.screen';
import {createAppStore} from './stores';

preventAutoHideAsync();

// Queries go to native modules, which answer offline too.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: {networkMode: 'always', retry: false}},
  });

const AppContent = ({services}) => {
  const [{store, start, stop}] = useState(() => createAppStore(services));
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    Promise.all([loadAsync(FONT_ASSETS), start()])
      .then(() => setIsReady(true), showBoundary)
      .finally(hideAsync);
    return () => {
      stop();
      queryClient.clear();
    };
  }, [start, stop, queryClient, showBoundary]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          {/* Inside the store, so that the sound and any take continue if a screen throws. */}
          <ErrorBoundary FallbackComponent={FailureScreen}>
            <DialogProvider>
              {isReady ? (
                <RootNavigator />
              ) : (
                <StatusView isLoading title="Starting" />
              )}
            </DialogProvider>
          </ErrorBoundary>
          <NoticeHost />
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
};

const App = ({services}) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <ErrorBoundary FallbackComponent={FailureScreen}>
        <AppContent services={services} />
      </ErrorBoundary>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
