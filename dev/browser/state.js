import {useSyncExternalStore} from 'react';
import {createObservableState} from '../observableState';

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

/** What the dev panel sets. It survives a reload. */
export const panelSettings = createObservableState(DEFAULT_SETTINGS, {
  storage: localStorage,
  storageKey: 'devPanel',
});

/** What lasts only as long as the page. */
export const pageStatus = createObservableState({
  isPanelOpen: false,
  isInBackground: false,
  isPermissionHelpShown: false,
  isDisconnected: false,
  activeInput: null,
  webMidiError: null,
});

export const useValues = state =>
  useSyncExternalStore(state.subscribe, state.getValues);
