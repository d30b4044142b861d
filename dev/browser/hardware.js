import xor from 'lodash/xor';
import {panelSettings} from './state';

const LOW_STORAGE_BYTES = 150e6;

/** Applies the panel's hardware settings to the shell's `controls`, now and on each change. */
export const connectHardware = controls => {
  const appliers = {
    accessoryIds: (ids, previousIds) =>
      Promise.all(
        xor(ids, previousIds).map(id =>
          controls.setAccessoryPlugged(id, ids.includes(id)),
        ),
      ),
    isCallActive: isActive => controls.setCallActive(isActive),
    isOtherAppPlaying: isPlaying => controls.setOtherAppPlaying(isPlaying),
    isStorageLow: isLow =>
      controls.setFreeBytes(isLow ? LOW_STORAGE_BYTES : null),
  };

  return Promise.all(
    Object.entries(appliers).map(([key, applyValue]) => {
      panelSettings.watchValue(key, applyValue);
      return applyValue(panelSettings.getValues()[key]);
    }),
  );
};
