import {concatSignals} from '../samples';
import {VOICE_TYPES, createDefaultNotes} from './phrase';
import {UNVOICED_SOUNDS, renderUnvoiced} from './unvoiced';
import {renderVoiced} from './voiced';

export {VOICE_TYPES};

const CONSONANT_SEC = 0.12;

const DEFAULT_OPTIONS = {
  sampleRateHz: 48000,
  voiceType: 'tenor',
  durationSec: 1,
  peakDb: -9,
  // Peak deviation.
  vibratoCents: 0,
  vibratoHz: 5.5,
  // Gain of the first harmonic; -Infinity removes it.
  fundamentalDb: 0,
  // Amplitude of the aspiration noise relative to the fundamental.
  breathiness: 0,
  seed: 1,
};

const resolveOptions = overrides => {
  const options = {...DEFAULT_OPTIONS, ...overrides};
  return {...VOICE_TYPES[options.voiceType], ...options};
};

/** Splits `notes` into unvoiced sounds and runs of legato notes. */
const splitIntoSegments = (notes, detuneCents) => {
  const segments = [];
  for (const {midiNote, durationSec, consonant, vowel} of notes) {
    if (midiNote === undefined) {
      segments.push({sound: 'breath', durationSec});
      continue;
    }
    if (consonant) {
      segments.push({sound: consonant, durationSec: CONSONANT_SEC});
    }
    if (!segments.at(-1)?.legatoNotes) {
      segments.push({legatoNotes: []});
    }
    segments.at(-1).legatoNotes.push({
      pitchHz: 440 * 2 ** ((midiNote - 69 + detuneCents / 100) / 12),
      durationSec: durationSec - (consonant ? CONSONANT_SEC : 0),
      vowel,
    });
  }
  return segments;
};

/**
 * Returns a sung phrase as a Float32Array that loops without a click: by default eight seconds,
 * slightly off key. A note is {midiNote, durationSec, vowel, consonant}, with a vowel of a, e, i, o
 * or u and an optional consonant of s, sh or h. A note without midiNote is a breath.
 */
export const synthesizeSinger = ({
  notes,
  detuneCents = 0,
  ...overrides
} = {}) => {
  const options = resolveOptions({
    voiceType: 'alto',
    vibratoCents: 18,
    breathiness: 0.1,
    ...overrides,
  });
  const segments = splitIntoSegments(
    notes ?? createDefaultNotes(options.voiceType),
    detuneCents,
  );
  return concatSignals(
    ...segments.map(({legatoNotes, sound, durationSec}, index) => {
      const seed = options.seed * segments.length + index;
      return legatoNotes
        ? renderVoiced(legatoNotes, {...options, seed})
        : renderUnvoiced(sound, {
            ...options,
            seed,
            durationSec,
            peakDb: options.peakDb + UNVOICED_SOUNDS[sound].levelDb,
          });
    }),
  );
};

/** Returns one held vowel: by default exactly periodic between its fades. */
export const synthesizeVowel = ({pitchHz = 220, vowel, ...overrides} = {}) => {
  const options = resolveOptions(overrides);
  const {durationSec} = options;
  return renderVoiced([{pitchHz, vowel, durationSec}], options);
};

export const synthesizeSibilant = overrides =>
  renderUnvoiced('s', resolveOptions(overrides));

export const synthesizeBreath = overrides =>
  renderUnvoiced('breath', resolveOptions(overrides));
