import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {appStopped, noticeShown} from './actions';
import {createDebouncedStorage} from './createDebouncedStorage';
import {addCleanup} from './lifecycle';
import {createRootReducer} from './reducers';
import {startAudio} from './slices/audio/startAudio';
import {startEntitlements} from './slices/entitlements';
import {startLive} from './slices/live/startLive';
import {startLooper} from './slices/looper/startLooper';
import {startMidi} from './slices/midi/startMidi';
import {startPresets} from './slices/presets/thunks';
import {startRecorder} from './slices/recorder/startRecorder';
import {startTools} from './slices/tools/startTools';

// Unlocks load first, so that nothing shows or sounds locked by mistake.
const STARTUP_THUNKS = [
  startEntitlements,
  startPresets,
  startLive,
  startAudio,
  startRecorder,
  startLooper,
  startTools,
  startMidi,
];

/** Returns the store, with `start` to load it and connect it to `services`, and `stop` to disconnect. */
export const createAppStore = services => {
  const createErrorHandler = message => error =>
    store.dispatch(
      noticeShown({kind: 'error', message: `${message} (${error.message})`}),
    );

  const storage = createDebouncedStorage(
    services.settingsStorage,
    createErrorHandler('Your settings could not be saved.'),
  );
  const listeners = createListenerMiddleware({
    extra: services,
    onError: createErrorHandler('That change did not take effect.'),
  });
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole state on every action, which stalls a knob in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });

  const start = async () => {
    let persistor;
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    const flushStorage = async () => {
      await persistor.flush();
      await storage.flush();
    };
    store.dispatch(
      addCleanup(services.appState.subscribe(flushStorage), flushStorage),
    );
    for (const startFeature of STARTUP_THUNKS) {
      await store.dispatch(startFeature());
    }
  };

  const stop = () => {
    store.dispatch(appStopped());
    listeners.clearListeners();
  };

  return {store, start, stop};
};
