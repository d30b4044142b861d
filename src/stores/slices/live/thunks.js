import {reportFailure} from '../../lifecycle';

/** `state` is 'recording', 'looping' or 'off'. The core reports the state that results. */
export const setSoundCheck =
  state =>
  (dispatch, getState, {audio}) =>
    dispatch(
      reportFailure('The sound check failed.', () =>
        audio.setSoundCheck({state}),
      ),
    );
