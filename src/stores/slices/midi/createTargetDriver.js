import throttle from 'lodash/throttle';
import {pressSwitchTarget, turnKnobTarget} from './targetThunks';

const KNOB_UPDATE_INTERVAL_MS = 30;
// More than two feet can press. Anything faster is a fault or a feedback loop, and is dropped.
const MAX_PRESSES_PER_WINDOW = 24;
const PRESS_WINDOW_MS = 1000;

/** Operates MIDI targets at a bounded rate, so that a flood of messages cannot stall the app. */
export const createTargetDriver = dispatch => {
  const pendingKnobValues = new Map();
  let pressTimesMs = [];

  const applyKnobValues = throttle(() => {
    pendingKnobValues.forEach((midiValue, knob) =>
      dispatch(turnKnobTarget(knob, midiValue)),
    );
    pendingKnobValues.clear();
  }, KNOB_UPDATE_INTERVAL_MS);

  return {
    turnKnob: (knob, midiValue) => {
      pendingKnobValues.set(knob, midiValue);
      applyKnobValues();
    },
    pressSwitch: target => {
      const nowMs = performance.now();
      pressTimesMs = pressTimesMs.filter(
        timeMs => nowMs - timeMs < PRESS_WINDOW_MS,
      );
      if (pressTimesMs.length < MAX_PRESSES_PER_WINDOW) {
        pressTimesMs.push(nowMs);
        dispatch(pressSwitchTarget(target));
      }
    },
    flushPending: applyKnobValues.flush,
    cancelPending: applyKnobValues.cancel,
  };
};
