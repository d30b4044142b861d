import {MAX_MIDI_VALUE} from '../../../domain/midi/parser';
import {convertPositionToValue} from '../../../domain/parameters';
import {chainEdited, noticeShown} from '../../actions';
import {
  selectHasInput,
  selectIsMonitoring,
  selectIsSpeakerOutput,
} from '../audio/selectors';
import {selectLiveChain} from '../live/selectors';
import {
  advanceLane,
  clearLane,
  toggleLaneMute,
  toggleLanePlayback,
  toggleLooperPlayback,
  undoLane,
} from '../looper/thunks';
import {recallFavorite, stepPreset} from '../presets/thunks';
import {
  returnToStart,
  stopTransport,
  togglePlayback,
  toggleRecording,
} from '../recorder/transportThunks';
import {settingsChanged} from '../settings';
import {toggleMetronome} from '../tools/thunks';

const SPEAKER_NOTICE = {
  kind: 'info',
  message: 'The speaker can feed back, so turn the monitor on from Live.',
};

const toggleMonitor = () => (dispatch, getState) => {
  const monitorOn =
    selectHasInput(getState()) && !selectIsMonitoring(getState());
  dispatch(
    monitorOn && selectIsSpeakerOutput(getState())
      ? noticeShown(SPEAKER_NOTICE)
      : settingsChanged({monitorOn}),
  );
};

// By a switch target's `action`.
export const SWITCH_ACTIONS = {
  advanceLane,
  clearLane,
  recallFavorite,
  returnToStart,
  stepPreset,
  stopTransport,
  toggleBypass: index => chainEdited({edit: {type: 'toggleBypass', index}}),
  toggleLaneMute,
  toggleLanePlayback,
  toggleLooperPlayback,
  toggleMetronome,
  toggleMonitor,
  togglePlayback,
  toggleRecording,
  undoLane,
};

export const pressSwitchTarget =
  ({action, argument}) =>
  (dispatch, getState, {haptics}) => {
    dispatch(SWITCH_ACTIONS[action](argument));
    haptics.triggerImpact();
  };

/** Does nothing while the knob's effect is not in the live chain. */
export const turnKnobTarget =
  ({effectType, name, definition}, midiValue) =>
  (dispatch, getState) => {
    const slot = selectLiveChain(getState()).slots.find(
      candidate => candidate.effectType === effectType,
    );
    if (slot) {
      const value = convertPositionToValue(
        definition,
        midiValue / MAX_MIDI_VALUE,
      );
      dispatch(
        chainEdited({edit: {type: 'setParam', index: slot.index, name, value}}),
      );
    }
  };
