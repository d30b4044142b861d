import {hasMicrophone, openMicrophoneTrack} from './soundCard/inputs';
import {pageStatus, panelSettings} from './state';

const STATUS_BY_BROWSER_STATE = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

/** Combines the browser's microphone permission with the panel's. `onChange` follows a change of either. */
export const createPermissions = async onChange => {
  const browserPermission = await navigator.permissions.query({
    name: 'microphone',
  });
  // A one-time grant and a dismissed prompt both leave the browser's state at 'prompt'.
  let promptResult = null;
  let isPrompting = false;

  const checkMicrophone = async () => {
    const {inputSource, isMicrophoneDenied} = panelSettings.getValues();
    if (isMicrophoneDenied) {
      return 'blocked';
    }
    if (inputSource !== 'microphone' || !(await hasMicrophone())) {
      return 'granted';
    }
    return getBrowserStatus();
  };

  const getBrowserStatus = () =>
    promptResult ?? STATUS_BY_BROWSER_STATE[browserPermission.state];

  const check = async name => {
    if (name === 'microphone') {
      return checkMicrophone();
    }
    return panelSettings.getValues().isMusicLibraryDenied
      ? 'blocked'
      : 'granted';
  };

  const request = async name => {
    if ((await check(name)) === 'denied') {
      isPrompting = true;
      const error = await openMicrophoneTrack().then(
        track => track.stop(),
        reason => reason,
      );
      isPrompting = false;
      // After any other error the singer plays, which needs no permission.
      promptResult = error?.name === 'NotAllowedError' ? 'blocked' : 'granted';
    }
    return check(name);
  };

  browserPermission.onchange = () => {
    const isKnown =
      isPrompting ||
      promptResult === STATUS_BY_BROWSER_STATE[browserPermission.state];
    promptResult = null;
    if (!isKnown) {
      onChange();
    }
  };
  panelSettings.watchValue('isMicrophoneDenied', onChange);
  panelSettings.watchValue('isMusicLibraryDenied', onChange);
  panelSettings.watchValue('inputSource', async () => {
    if (getBrowserStatus() !== 'granted' && (await hasMicrophone())) {
      onChange();
    }
  });

  return {
    check,
    request,
    openSettings: async () =>
      pageStatus.setValues({isPanelOpen: true, isPermissionHelpShown: true}),
  };
};
