import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {persistStore} from 'redux-persist';
import {createSerialQueue} from '../utils/createSerialQueue';
import {appStopped} from './actions';
import {createBufferedStorage} from './createBufferedStorage';
import {reportFailure, saveOnChange, showError} from './lifecycle';
import {createRootReducer} from './reducers';
import {startAudio} from './slices/audio/startAudio';
import {startEntitlements} from './slices/entitlements/thunks';
import {startLive} from './slices/live/startLive';
import {startLooper} from './slices/looper/startLooper';
import {startMidi} from './slices/midi/startMidi';
import {startPresets} from './slices/presets/thunks';
import {startRecorder} from './slices/recorder/startRecorder';
import {startTools} from './slices/tools/startTools';

// Unlocks load first, so that nothing shows or sounds locked by mistake.
const STARTUP_THUNKS_BY_FEATURE_NAME = {
  Unlocks: startEntitlements,
  Presets: startPresets,
  'The effects': startLive,
  Audio: startAudio,
  'The recorder': startRecorder,
  'The looper': startLooper,
  'The metronome': startTools,
  MIDI: startMidi,
};

// The slices themselves cannot be compared: redux-persist copies them on each flush.
const selectPersistedValues = ({live, settings, tools}) =>
  [live, settings, tools].flatMap(Object.values);

/**
 * Returns the store, with `start` to load it and connect it to `services`, and `stop` to disconnect.
 * `start` rejects only if the database cannot be opened. Any other failure becomes a notice.
 */
export const createAppStore = services => {
  const createErrorHandler = message => error =>
    store.dispatch(showError(message, error));

  const storage = createBufferedStorage(
    services.settingsStorage,
    createErrorHandler(
      'Your settings could not be read, so the defaults apply until the app restarts.',
    ),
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

  const persistSettings = async () => {
    let persistor;
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    const enqueueWrite = createSerialQueue();
    const saveSettings = () =>
      store.dispatch(
        reportFailure('Your settings could not be saved.', async () => {
          await persistor.flush();
          await enqueueWrite(storage.flush);
        }),
      );
    store.dispatch(
      saveOnChange(selectPersistedValues, saveSettings, shallowEqual),
    );
  };

  const start = async () => {
    await services.database.open();
    await persistSettings();
    for (const [featureName, startFeature] of Object.entries(
      STARTUP_THUNKS_BY_FEATURE_NAME,
    )) {
      await store.dispatch(
        reportFailure(`${featureName} did not start fully.`, () =>
          store.dispatch(startFeature()),
        ),
      );
    }
  };

  const stop = () => {
    store.dispatch(appStopped());
    listeners.clearListeners();
  };

  return {store, start, stop};
};
