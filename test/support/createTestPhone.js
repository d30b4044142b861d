import fs from 'node:fs';
import {createDesktopShell} from '../../dev/shell';
import {createManualSoundCard} from '../../dev/shell/manualSoundCard';
import {createDevPurchases} from '../../dev/store';
import {createAudioService} from '../../src/services/audio';
import {createDatabase} from '../../src/services/database';
import {createSqliteConnection} from './sqliteConnection';
import {createTemporaryDirectory} from './temporaryDirectories';

const openPhones = [];

afterEach(() =>
  Promise.all(openPhones.splice(0).map(phone => phone.uninstall())),
);

const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
};

const createInstallation = () => {
  const {getItem, setItem} = createMemoryStorage();
  return {
    directory: createTemporaryDirectory(),
    connection: createSqliteConnection(),
    settingsStorage: {
      getItem: async key => getItem(key),
      setItem: jest.fn(async (key, value) => setItem(key, value)),
    },
  };
};

const createSystemServices = (phone, appStateListeners) => ({
  permissions: {
    check: async name => phone.permissionStatuses[name],
    request: async name => phone.permissionStatuses[name],
    openSettings: jest.fn(async () => {}),
  },
  network: {isOnline: async () => phone.isOnline},
  appState: {
    subscribe: listener => {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    },
  },
  filePicker: {pickAudioFile: jest.fn(async () => null)},
  share: {shareFile: jest.fn(async () => {})},
  haptics: {triggerImpact: jest.fn(async () => {})},
  keepAwake: {setEnabled: jest.fn(async () => {})},
});

/**
 * Returns a simulated phone, whose storage and store account outlive the app's process. Tests may
 * assign `accessoryIds`, `isOnline` and `permissionStatuses`. `startProcess` adds `services`,
 * `soundCard`, `shell`, `hardware` (the desktop shell's controls) and `storeControls`.
 */
export const createTestPhone = ({
  accessoryIds = ['headphones'],
  ownedProductIds,
  permissionStatuses,
  soundCardOptions,
} = {}) => {
  const storeAccountStorage = createMemoryStorage();
  const appStateListeners = new Set();
  const exitHandlers = [];

  const phone = {
    accessoryIds,
    isOnline: true,
    permissionStatuses: {
      microphone: 'granted',
      musicLibrary: 'granted',
      ...permissionStatuses,
    },
    installation: createInstallation(),

    startProcess: async () => {
      await phone.stopProcess();
      const {directory, connection, settingsStorage} = phone.installation;
      const soundCard = createManualSoundCard(soundCardOptions);
      const {shell, controls, files, close} = createDesktopShell({
        directory,
        soundCard,
      });
      for (const accessoryId of phone.accessoryIds) {
        await controls.setAccessoryPlugged(accessoryId, true);
      }
      const systemServices = createSystemServices(phone, appStateListeners);
      const isFirstProcess = !phone.services;
      const {purchases, controls: storeControls} = createDevPurchases({
        storage: storeAccountStorage,
        network: systemServices.network,
        ownedProductIds: isFirstProcess ? ownedProductIds : [],
      });
      const services = {
        ...systemServices,
        audio: createAudioService(shell),
        database: createDatabase(async () => connection),
        files,
        purchases,
        settingsStorage,
      };
      Object.assign(phone, {
        services,
        soundCard,
        shell,
        hardware: controls,
        storeControls,
      });
      phone.addExitHandler(close);
    },

    addExitHandler: handler => exitHandlers.unshift(handler),

    stopProcess: async () => {
      for (const handler of exitHandlers.splice(0)) {
        await handler();
      }
      appStateListeners.clear();
    },

    uninstall: async () => {
      await phone.stopProcess();
      fs.rmSync(phone.installation.directory, {recursive: true, force: true});
    },

    reinstall: async () => {
      await phone.uninstall();
      phone.installation = createInstallation();
    },

    setForeground: isForeground =>
      Promise.all(
        [...appStateListeners].map(listener => listener(isForeground)),
      ),
  };

  openPhones.push(phone);
  return phone;
};
