import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';

export const createNetworkService = () => {
  // By default NetInfo polls a Google address, and the app contacts no host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    isOnline: async () => {
      const {isConnected, isInternetReachable} = await NetInfo.refresh();
      // Only Android validates a connection itself, which exposes captive portals.
      return Boolean(
        Platform.OS === 'android' ? isInternetReachable : isConnected,
      );
    },
  };
};
