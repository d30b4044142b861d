import {Midi, Scale} from 'tonal';

export const SEMITONES_PER_OCTAVE = 12;
export const MS_PER_MINUTE = 60000;

// Spelled as singers name keys. The index is the pitch class.
// prettier-ignore
export const KEY_NAMES = ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'];

// Presets store the index, so new scales go at the end.
export const SCALES = [
  {name: 'Chromatic', shortName: 'Any', type: 'chromatic'},
  {name: 'Major', shortName: 'major', type: 'major'},
  {name: 'Minor', shortName: 'minor', type: 'minor'},
  {name: 'Major pent.', shortName: 'maj 5', type: 'major pentatonic'},
  {name: 'Minor pent.', shortName: 'min 5', type: 'minor pentatonic'},
  {name: 'Blues', shortName: 'blues', type: 'minor blues'},
];

export const CHROMATIC_SCALE_INDEX = 0;

/** Returns 12 bits in which bit n is set if pitch class n (C is 0) is in the scale. */
export const getNoteMask = ({key, scale}) =>
  Midi.pcset(Scale.get(SCALES[scale].type).chroma).reduce(
    (mask, semitones) =>
      mask | (1 << ((key + semitones) % SEMITONES_PER_OCTAVE)),
    0,
  );

export const formatKey = ({key, scale}, {isShort = false} = {}) => {
  const scaleName = SCALES[scale][isShort ? 'shortName' : 'name'];
  return scale === CHROMATIC_SCALE_INDEX
    ? scaleName
    : `${KEY_NAMES[key]} ${scaleName.toLowerCase()}`;
};

export const convertHzToMidi = Midi.freqToMidi;

export const describeMidiNote = midiNote => ({
  name: KEY_NAMES[midiNote % SEMITONES_PER_OCTAVE],
  octave: Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1,
});

export const formatMidiNote = midiNote => {
  const {name, octave} = describeMidiNote(midiNote);
  return `${name}${octave}`;
};

/** Returns the nearest note to `pitchHz` and the offset from it in cents. */
export const describePitch = pitchHz => {
  const exactMidiNote = convertHzToMidi(pitchHz);
  const midiNote = Math.round(exactMidiNote);
  return {
    ...describeMidiNote(midiNote),
    midiNote,
    cents: Math.round((exactMidiNote - midiNote) * 100),
  };
};
