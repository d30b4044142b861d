import {combineReducers} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {settingsSchema} from '../domain/settings';
import audio from './slices/audio';
import entitlements from './slices/entitlements';
import live, {storedLiveSchema} from './slices/live';
import looper from './slices/looper';
import midi from './slices/midi';
import presets from './slices/presets';
import recorder from './slices/recorder';
import settings from './slices/settings';
import tools, {storedToolsSchema} from './slices/tools';

export const createRootReducer = storage => {
  // Stores the fields of `schema`, and validates them with it when they are read back.
  const persistFields = (key, schema, reducer) =>
    persistReducer(
      {
        key,
        storage,
        version: 1,
        whitelist: Object.keys(schema.shape),
        migrate: async stored => stored && schema.parse(stored),
        // With a timeout, a slow read would let defaults overwrite the stored values.
        timeout: 0,
      },
      reducer,
    );

  return combineReducers({
    audio,
    entitlements,
    live: persistFields('live', storedLiveSchema, live),
    looper,
    midi,
    presets,
    recorder,
    settings: persistFields('settings', settingsSchema, settings),
    tools: persistFields('tools', storedToolsSchema, tools),
  });
};
