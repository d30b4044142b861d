import {resolveEngineMic} from './mics';
import {MS_PER_MINUTE, getNoteMask} from './music';
import {sortByProcessingOrder} from './processingOrder';

// Indexed by the delay's `sync` parameter, whose 0 is free time.
const DELAY_SYNC_BEATS = [null, 1, 3 / 4, 1 / 2, 1 / 3, 1 / 4];

export const hasKeyParams = slot => 'key' in slot.params;

/** Returns `slots` with `songKey` ({key, scale} or null) in place of each slot's own key. */
export const applySongKey = (slots, songKey) =>
  slots.map(slot =>
    songKey && hasKeyParams(slot)
      ? {...slot, params: {...slot.params, ...songKey}}
      : slot,
  );

// The core knows no scales or tempos: it takes a note mask and a delay time.
const resolveParams = ({key, scale, sync, ...params}, bpm) => ({
  ...params,
  ...(key !== undefined && {noteMask: getNoteMask({key, scale})}),
  ...(sync > 0 && {time: (DELAY_SYNC_BEATS[sync] * MS_PER_MINUTE) / bpm}),
});

/** Converts stored slots to the core's form. An empty or locked slot becomes null. */
export const resolveEngineSlots = (slots, {bpm, unlockedEffectTypes}) =>
  sortByProcessingOrder(slots).map(({effectType, bypass, params}) =>
    unlockedEffectTypes.includes(effectType)
      ? {effectType, bypass, params: resolveParams(params, bpm)}
      : null,
  );

/** Returns {slots, mic} for the core. Every path to the core uses this, so nothing locked reaches it. */
export const resolveEngineChain = (chain, {bpm, access}) => ({
  slots: resolveEngineSlots(chain.slots, {
    bpm,
    unlockedEffectTypes: access.unlockedEffectTypes,
  }),
  mic: access.hasMicModeling ? resolveEngineMic(chain) : null,
});
