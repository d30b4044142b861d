export const VOICE_TYPES = {
  bass: {tonicMidiNote: 43, formantScale: 0.94},
  tenor: {tonicMidiNote: 48, formantScale: 1},
  alto: {tonicMidiNote: 60, formantScale: 1.12},
  soprano: {tonicMidiNote: 67, formantScale: 1.2},
};

// Major pentatonic, so every voice type stays within C major. `cents` is the intonation error.
const MELODY = [
  {semitones: 0, cents: -24, durationSec: 0.7, consonant: 's', vowel: 'o'},
  {semitones: 2, cents: 17, durationSec: 0.45, vowel: 'a'},
  {semitones: 4, cents: -21, durationSec: 0.6, consonant: 'sh', vowel: 'i'},
  {semitones: 7, cents: -26, durationSec: 1.4, vowel: 'a'},
  {durationSec: 0.5},
  {semitones: 9, cents: -19, durationSec: 0.7, consonant: 'h', vowel: 'e'},
  {semitones: 7, cents: 22, durationSec: 0.45, vowel: 'o'},
  {semitones: 4, cents: -16, durationSec: 0.6, consonant: 's', vowel: 'u'},
  {semitones: 2, cents: 20, durationSec: 0.5, vowel: 'e'},
  {semitones: 0, cents: -23, durationSec: 1.5, vowel: 'a'},
  {durationSec: 0.6},
];

export const createDefaultNotes = voiceType =>
  MELODY.map(({semitones, cents, ...note}) =>
    semitones === undefined
      ? note
      : {
          ...note,
          midiNote:
            VOICE_TYPES[voiceType].tonicMidiNote + semitones + cents / 100,
        },
  );
