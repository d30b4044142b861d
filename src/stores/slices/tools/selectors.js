import {createSelector} from '@reduxjs/toolkit';
import {planWarmUp} from '../../../domain/warmUps';
import {selectIsLoopRunning, selectLoop} from '../looper/selectors';

export const selectIsMetronomeOn = state => state.tools.isMetronomeOn;

export const selectClickVolume = state => state.tools.clickVolume;

export const selectMetronomeTempo = createSelector(
  [state => state.settings.metronomeBpm, state => state.settings.beatsPerBar],
  (bpm, beatsPerBar) => ({bpm, beatsPerBar}),
);

/** The tempo in force: the loop's while it runs, and otherwise the metronome's. */
export const selectTempo = state =>
  selectIsLoopRunning(state) ? selectLoop(state) : selectMetronomeTempo(state);

export const selectTempoBpm = state => selectTempo(state).bpm;

export const selectIsWarmUpOn = state => state.tools.isWarmUpOn;

export const selectWarmUpSettings = state => state.tools.warmUpSettings;

export const selectWarmUpPlan = createSelector(
  [selectWarmUpSettings],
  planWarmUp,
);
