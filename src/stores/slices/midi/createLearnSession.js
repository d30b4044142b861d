import {
  detectKindFromFirstPress,
  getControlKey,
  isSwitchOn,
} from '../../../domain/midi/pedals';

// How long Learn waits for a momentary pedal's release.
const RELEASE_TIMEOUT_MS = 1000;

/** Listens for one press, or one knob movement, then calls `onLearned(control, pedalKind)` once. */
export const createLearnSession = (target, onLearned) => {
  const values = [];
  let control = null;
  let releaseTimer = null;
  let isListening = true;

  const stopListening = () => {
    isListening = false;
    clearTimeout(releaseTimer);
  };

  const reportControl = pedalKind => {
    stopListening();
    onLearned(control, pedalKind);
  };

  const reportPedal = () => reportControl(detectKindFromFirstPress(values));

  const handleSwitchValue = value => {
    const isPressComplete = values.some(isSwitchOn) && !isSwitchOn(value);
    values.push(value);
    if (isPressComplete) {
      reportPedal();
    } else {
      releaseTimer ??= setTimeout(reportPedal, RELEASE_TIMEOUT_MS);
    }
  };

  const handleEvent = event => {
    if (!isListening || (target.knob && event.message !== 'cc')) {
      return;
    }
    // A pedal that changes programs sends bank select first, so the program change takes over.
    if (event.message === 'program') {
      control = event;
      reportControl('trigger');
      return;
    }
    control ??= event;
    if (target.knob) {
      reportControl(null);
    } else if (getControlKey(event) === getControlKey(control)) {
      handleSwitchValue(event.value);
    }
  };

  return {handleEvent, stopListening};
};
