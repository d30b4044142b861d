import {createAppStateService} from '../../src/services/appState';
import {pageStatus} from './state';

/** The app is in the background while its tab is hidden or the panel says so. */
export const createAppState = () => {
  const listeners = new Set();
  let isTabVisible = true;

  const notifyListeners = isForeground =>
    listeners.forEach(listener => listener(isForeground));
  const publishState = () =>
    notifyListeners(isTabVisible && !pageStatus.getValues().isInBackground);

  createAppStateService().subscribe(isVisible => {
    isTabVisible = isVisible;
    publishState();
  });
  pageStatus.watchValue('isInBackground', publishState);

  return {
    appState: {
      subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    /** On a phone, a permission changes only while the user is away in the system settings. */
    simulateSettingsVisit: () => {
      notifyListeners(false);
      publishState();
    },
  };
};
