import {AppState} from 'react-native';

// iOS is `inactive` under a permission prompt, a payment sheet or Control
// Center, while the app is still on screen.
const isForegroundState = state => state !== 'background';

export const createAppStateService = () => ({
  subscribe: listener => {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
});
