import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_13_API_LEVEL = 33;

const PLATFORM_PERMISSIONS = Platform.select({
  ios: {
    microphone: PERMISSIONS.IOS.MICROPHONE,
    musicLibrary: PERMISSIONS.IOS.MEDIA_LIBRARY,
  },
  android: {
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    musicLibrary:
      Platform.Version >= ANDROID_13_API_LEVEL
        ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
        : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
  },
});

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

export const createPermissionsService = () => ({
  check: async name =>
    STATUS_BY_RESULT[await check(PLATFORM_PERMISSIONS[name])],
  request: async name =>
    STATUS_BY_RESULT[await request(PLATFORM_PERMISSIONS[name])],
  openSettings: () => openSettings('application'),
});
