import {describePitch} from '../domain/music';
import useAudioEvent from './useAudioEvent';
import useInputReading from './useInputReading';

// About 0.3 s of level events, so that a consonant does not blank the note.
const HOLD_EVENT_COUNT = 9;

// Quieter than any singing, but hum at this level has a pitch.
const MIN_VOICE_PEAK_DB = -50;

const SILENT_READING = {pitch: null, holdCount: 0};

const updateReading = ({pitch, holdCount}, {pitchHz, inputPeakDb}) => {
  if (pitchHz > 0 && inputPeakDb >= MIN_VOICE_PEAK_DB) {
    return {pitch: describePitch(pitchHz), holdCount: HOLD_EVENT_COUNT};
  }
  return holdCount > 0 ? {pitch, holdCount: holdCount - 1} : SILENT_READING;
};

/** Returns describePitch of the note being sung, or null. For leaf components only. */
const useSungPitch = () => {
  const [reading, setReading] = useInputReading(SILENT_READING);
  useAudioEvent('level', level =>
    setReading(previous => updateReading(previous, level)),
  );
  return reading.pitch;
};

export default useSungPitch;
