import {act} from '@testing-library/react-native';
import {pressControl} from './renderApp';

export const openMicRoom = () => pressControl(/mic model/i);

/** Runs `action` on the mic app's stand-in, then returns to Emberlark. */
export const visitMicApp = (phone, action) =>
  act(async () => {
    action(phone.storeControls.micApp);
    await phone.setForeground(true);
  });
