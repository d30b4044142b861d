import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import {createAudioService} from '../../src/services/audio';
import {createDatabase} from '../../src/services/database';
import {createKeepAwakeService} from '../../src/services/keepAwake';
import {openSqliteConnection} from '../../src/services/sqliteConnection';
import {createDevPurchases} from '../store';
import {createAppState} from './appState';
import {connectDesktopShell} from './connection';
import {connectHardware} from './hardware';
import {connectMidi} from './midi';
import {createPermissions} from './permissions';
import {panelSettings} from './state';
import {filePicker, share} from './transfers';

// The simulated store is local, so the computer's own connection does not matter.
const network = {isOnline: async () => !panelSettings.getValues().isOffline};

// A computer has no haptic motor.
const haptics = {triggerImpact: async () => {}};

// Browsers refuse a wake lock to a hidden or headless page, which a phone never does.
const keepAwake = {
  setEnabled: isEnabled =>
    createKeepAwakeService().setEnabled(isEnabled).catch(noop),
};

/** Returns the app's `services`, and the props with which the dev panel operates them. */
export const createBrowserServices = async () => {
  const {shell, files, controls} = await connectDesktopShell();
  await connectHardware(controls);
  const sendPedalBytes = connectMidi(controls);
  const {appState, simulateSettingsVisit} = createAppState();
  const store = createDevPurchases({storage: localStorage, network});

  const services = {
    appState,
    audio: createAudioService(shell),
    database: createDatabase(openSqliteConnection),
    filePicker,
    files,
    haptics,
    keepAwake,
    network,
    permissions: await createPermissions(simulateSettingsVisit),
    purchases: store.purchases,
    settingsStorage: AsyncStorage,
    share,
  };

  return {
    services,
    panelProps: {sendPedalBytes, storeControls: store.controls},
  };
};
