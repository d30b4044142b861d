import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

const LOCK_TAG = 'audio';

export const createKeepAwakeService = () => ({
  setEnabled: isEnabled =>
    isEnabled
      ? activateKeepAwakeAsync(LOCK_TAG)
      : deactivateKeepAwake(LOCK_TAG),
});
