import {selectIsMetronomeOn, selectIsWarmUpOn} from './selectors';
import {toolsChanged} from '.';

export const toggleMetronome = () => (dispatch, getState) =>
  dispatch(toolsChanged({isMetronomeOn: !selectIsMetronomeOn(getState())}));

export const toggleWarmUp = () => (dispatch, getState) =>
  dispatch(toolsChanged({isWarmUpOn: !selectIsWarmUpOn(getState())}));

export const stopTools = () =>
  toolsChanged({isMetronomeOn: false, isWarmUpOn: false});
