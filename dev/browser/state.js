import {useSyncExternalStore} from 'react';

const SETTINGS_KEY = 'devPanel';

const DEFAULT_SETTINGS = {
  inputSource: 'microphone',
  inputFile: null,
  accessoryIds: [],
  isCallActive: false,
  isOtherAppPlaying: false,
  isMicrophoneDenied: false,
  isMusicLibraryDenied: false,
  isStorageLow: false,
  isOffline: false,
  isWebMidiEnabled: false,
  isPedalPlugged: false,
  pedalChannel: 1,
  momentaryNumber: 20,
  latchingNumber: 21,
  triggerNumber: 22,
  noteNumber: 60,
  programNumber: 0,
  expressionNumber: 11,
  isLatched: false,
  expressionValue: 0,
};

const createState = initialValues => {
  const listeners = new Set();
  let values = initialValues;

  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    subscribe,
    getValues: () => values,
    setValues: changes => {
      const previousValues = values;
      const nextValues = {...values, ...changes};
      values = nextValues;
      listeners.forEach(listener => listener(nextValues, previousValues));
    },
    /** Calls `listener(value, previousValue)` whenever the value of `key` changes. */
    watchValue: (key, listener) =>
      subscribe(
        (next, previous) =>
          next[key] !== previous[key] && listener(next[key], previous[key]),
      ),
  };
};

/** What the dev panel sets. It survives a reload. */
export const panelSettings = createState({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(SETTINGS_KEY)),
});

panelSettings.subscribe(() =>
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(panelSettings.getValues())),
);

/** What lasts only as long as the page. */
export const pageStatus = createState({
  isPanelOpen: false,
  isInBackground: false,
  isPermissionHelpShown: false,
  isDisconnected: false,
  activeInput: null,
  webMidiError: null,
});

export const useValues = state =>
  useSyncExternalStore(state.subscribe, state.getValues);
