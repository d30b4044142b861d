import {createSelector} from '@reduxjs/toolkit';
import {CLICK_VOLUME} from '../../../domain/metronome';
import {hasClips} from '../../../domain/recorder/project';
import {listWarmUpTones} from '../../../domain/warmUps';
import {addCleanup, observeState} from '../../lifecycle';
import {observeAudioActivity} from '../audio/thunks';
import {selectProject} from '../recorder/selectors';
import {settingsChanged} from '../settings';
import {
  selectClickVolume,
  selectIsMetronomeOn,
  selectIsWarmUpOn,
  selectMetronomeTempo,
  selectWarmUpPlan,
} from './selectors';
import {stopTools} from './thunks';
import {toolsChanged} from '.';

const selectMetronomeOptions = createSelector(
  [selectIsMetronomeOn, selectMetronomeTempo, selectClickVolume],
  (isEnabled, tempo, volume) => ({
    isEnabled,
    ...tempo,
    gain: volume / CLICK_VOLUME.max,
  }),
);

const selectRunningPlan = state =>
  selectIsWarmUpOn(state) ? selectWarmUpPlan(state) : null;

const selectActivityMode = state =>
  selectIsMetronomeOn(state) || selectIsWarmUpOn(state) ? 'playback' : 'none';

/** Sets the metronome to the tempo of a project's takes when it is opened or its tempo is edited. */
const followProjectTempo = () => dispatch =>
  dispatch(
    observeState(
      selectProject,
      ({bpm, tracks}, previousProject) => {
        if (previousProject && tracks.some(hasClips)) {
          dispatch(settingsChanged({metronomeBpm: bpm}));
        }
      },
      (first, second) => first.id === second.id && first.bpm === second.bpm,
    ),
  );

export const startTools =
  () =>
  async (dispatch, getState, {audio}) => {
    dispatch(
      addCleanup(
        audio.on('toolsInterrupted', () => dispatch(stopTools())),
        audio.on('tonesFinished', () =>
          dispatch(toolsChanged({isWarmUpOn: false})),
        ),
      ),
    );
    dispatch(observeAudioActivity('tools', selectActivityMode));
    dispatch(followProjectTempo());
    await dispatch(observeState(selectMetronomeOptions, audio.setMetronome));
    // The core gets the whole warm-up at once, so it needs no JavaScript timer off screen.
    await dispatch(
      observeState(selectRunningPlan, plan =>
        plan
          ? audio.playTones({tones: listWarmUpTones(plan)})
          : audio.stopTones(),
      ),
    );
  };
