import isEqual from 'lodash/isEqual';
import {addCleanup, observeState} from '../../lifecycle';
import {selectIsInputInUse} from '../audio/selectors';
import {selectLiveEngineChain, selectSoundCheckState} from './selectors';
import {soundCheckChanged} from '.';

// A sound check replaces the input, so it ends when a take starts or the app leaves the screen.
const selectMustEndSoundCheck = state =>
  selectSoundCheckState(state) !== 'off' &&
  (!state.audio.isForeground || selectIsInputInUse(state));

export const startLive =
  () =>
  async (dispatch, getState, {audio}) => {
    const sendChain = (chain, previousChain) => {
      const isMicChangeOnly = isEqual(
        {...previousChain, mic: chain.mic},
        chain,
      );
      return isMicChangeOnly ? audio.setMicModel(chain) : audio.setChain(chain);
    };

    dispatch(
      addCleanup(
        audio.on('soundCheckChanged', ({state}) =>
          dispatch(soundCheckChanged(state)),
        ),
      ),
    );
    dispatch(
      observeState(
        selectMustEndSoundCheck,
        mustEnd => mustEnd && audio.setSoundCheck({state: 'off'}),
      ),
    );
    await dispatch(observeState(selectLiveEngineChain, sendChain, isEqual));
  };
