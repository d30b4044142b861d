import {createSelector} from '@reduxjs/toolkit';
import {applySongKey, resolveEngineChain} from '../../../domain/engineChain';
import {selectSourceMicId} from '../audio/selectors';
import {selectAccess} from '../entitlements/selectors';
import {selectTempoBpm} from '../tools/selectors';

export const selectLiveChain = state => state.live.chain;

export const selectSoundCheckState = state => state.live.soundCheckState;

export const selectSongKey = state => state.settings.songKey;

/** The live chain as it sounds: with the song key in its slots, and with `sourceMicId`. */
export const selectEffectiveLiveChain = createSelector(
  [selectLiveChain, selectSongKey, selectSourceMicId],
  (chain, songKey, sourceMicId) => ({
    ...chain,
    slots: applySongKey(chain.slots, songKey),
    sourceMicId,
  }),
);

export const selectLiveEngineChain = createSelector(
  [
    selectEffectiveLiveChain,
    selectTempoBpm,
    selectAccess,
    state => state.live.loadCount,
    state => state.live.isMicCompared,
  ],
  (chain, bpm, access, loadCount, isMicCompared) => ({
    chainId: String(loadCount),
    ...resolveEngineChain(
      isMicCompared ? {...chain, micModelId: null} : chain,
      {bpm, access},
    ),
  }),
);
