import {useStore} from 'react-redux';
import {selectRoute} from '../stores/slices/audio/selectors';
import useAudioEvent from './useAudioEvent';

// About how long an event takes from the audio thread to the screen.
const EVENT_DELAY_MS = 30;

/** As useAudioEvent, delayed until its sound leaves the output, which on Bluetooth is much later. */
const useHeardAudioEvent = (eventName, listener) => {
  const store = useStore();
  useAudioEvent(eventName, payload => {
    const latencyMs = selectRoute(store.getState())?.outputLatencyMs ?? 0;
    if (latencyMs > EVENT_DELAY_MS) {
      setTimeout(() => listener(payload), latencyMs - EVENT_DELAY_MS);
    } else {
      listener(payload);
    }
  });
};

export default useHeardAudioEvent;
