import {useSyncExternalStore} from 'react';
import navigationRef from '../context/navigationRef';

const subscribe = listener => navigationRef.addListener('state', listener);

const getRouteName = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute().name : null;

/** Works outside the navigator too. Returns null until the navigator is ready. */
const useCurrentRouteName = () => useSyncExternalStore(subscribe, getRouteName);

export default useCurrentRouteName;
