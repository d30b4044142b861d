import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent, requireNativeModule} from 'expo';
import App from './src/App';
import {createAppStateService} from './src/services/appState';
import {createAudioService} from './src/services/audio';
import {createDatabase} from './src/services/database';
import {createFilePickerService} from './src/services/filePicker';
import {createFilesService} from './src/services/files';
import {createHapticsService} from './src/services/haptics';
import {createKeepAwakeService} from './src/services/keepAwake';
import {createNetworkService} from './src/services/network';
import {createPermissionsService} from './src/services/permissions';
import {createPurchasesService} from './src/services/purchases';
import {createShareService} from './src/services/share';
import {openSqliteConnection} from './src/services/sqliteConnection';

const network = createNetworkService();

const services = {
  appState: createAppStateService(),
  audio: createAudioService(requireNativeModule('EmberlarkAudio')),
  database: createDatabase(openSqliteConnection),
  filePicker: createFilePickerService(),
  files: createFilesService(),
  haptics: createHapticsService(),
  keepAwake: createKeepAwakeService(),
  network,
  permissions: createPermissionsService(),
  purchases: createPurchasesService(requireNativeModule('EmberlarkPurchases'), {
    network,
  }),
  settingsStorage: AsyncStorage,
  share: createShareService(),
};

const PhoneApp = () => <App services={services} />;

registerRootComponent(PhoneApp);
