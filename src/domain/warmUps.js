import findKey from 'lodash/findKey';
import range from 'lodash/range';
import {Midi} from 'tonal';
import {z} from 'zod';
import WARM_UP_PATTERNS from '../resource/warmUpPatterns.json';
import {KEY_NAMES, SEMITONES_PER_OCTAVE} from './music';

// Notes are MIDI note numbers. A round is the key's chord, the pattern, and a rest.

export {WARM_UP_PATTERNS};

export const NOTE_RANGES_BY_VOICE = {
  Bass: {lowNote: 40, highNote: 64},
  Baritone: {lowNote: 43, highNote: 67},
  Tenor: {lowNote: 48, highNote: 69},
  Alto: {lowNote: 53, highNote: 74},
  Mezzo: {lowNote: 57, highNote: 77},
  Soprano: {lowNote: 60, highNote: 81},
};

export const NOTE_LIMITS = {min: 36, max: 88};

// The span of the widest pattern.
export const MIN_RANGE_SEMITONES = SEMITONES_PER_OCTAVE;

export const STEP_SEC_BY_SPEED = {slow: 0.75, medium: 0.5, fast: 0.3};

const CHORD_STEP_COUNT = 2;
const LAST_NOTE_STEP_COUNT = 2;
const REST_STEP_COUNT = 1;
const CHORD_NOTE_GAIN = 0.4;
// Wide enough for a light vibrato.
const TOLERANCE_CENTS = 35;

const noteSchema = z.int().min(NOTE_LIMITS.min).max(NOTE_LIMITS.max);

export const warmUpSettingsSchema = z.object({
  patternId: z
    .enum(WARM_UP_PATTERNS.map(pattern => pattern.id))
    .catch(WARM_UP_PATTERNS[0].id),
  key: z.int().min(0).lt(KEY_NAMES.length).catch(0),
  noteRange: z
    .object({lowNote: noteSchema, highNote: noteSchema})
    .refine(({lowNote, highNote}) => highNote - lowNote >= MIN_RANGE_SEMITONES)
    .catch(NOTE_RANGES_BY_VOICE.Tenor),
  speed: z.enum(Object.keys(STEP_SEC_BY_SPEED)).catch('medium'),
});

export const findVoiceName = noteRange =>
  findKey(NOTE_RANGES_BY_VOICE, noteRange);

// Moving one end of a range pushes the other, so that every pattern fits.

export const moveLowNote = ({highNote}, lowNote) => ({
  lowNote,
  highNote: Math.max(highNote, lowNote + MIN_RANGE_SEMITONES),
});

export const moveHighNote = ({lowNote}, highNote) => ({
  lowNote: Math.min(lowNote, highNote - MIN_RANGE_SEMITONES),
  highNote,
});

/**
 * Plans the rounds: from the lowest root in `key`, up by semitones to the top of the range, then
 * down to its bottom. If the pattern does not fit the range in `key`, they start at the bottom.
 */
export const planWarmUp = ({patternId, key, noteRange, speed}) => {
  const pattern = WARM_UP_PATTERNS.find(({id}) => id === patternId);
  const {lowNote, highNote} = noteRange;
  const topRootNote = highNote - Math.max(...pattern.semitones);
  const keyRootNote = range(lowNote, topRootNote + 1).find(
    note => note % SEMITONES_PER_OCTAVE === key,
  );
  return {
    pattern,
    isKeyInRange: keyRootNote !== undefined,
    rootNotes: [
      ...range(keyRootNote ?? lowNote, topRootNote),
      ...range(topRootNote, lowNote - 1, -1),
    ],
    stepSec: STEP_SEC_BY_SPEED[speed],
    stepsPerRound:
      CHORD_STEP_COUNT +
      (pattern.semitones.length - 1) +
      LAST_NOTE_STEP_COUNT +
      REST_STEP_COUNT,
  };
};

export const getWarmUpDurationSec = ({rootNotes, stepsPerRound, stepSec}) =>
  rootNotes.length * stepsPerRound * stepSec;

/** Returns the tones for the audio service's playTones. */
export const listWarmUpTones = ({pattern, rootNotes, stepsPerRound, stepSec}) =>
  rootNotes.flatMap((rootNote, roundIndex) => {
    const createTone = (semitones, {startStep, stepCount, gain}) => ({
      startSec: (roundIndex * stepsPerRound + startStep) * stepSec,
      durationSec: stepCount * stepSec,
      frequencyHz: Midi.midiToFreq(rootNote + semitones),
      gain,
    });
    const lastIndex = pattern.semitones.length - 1;
    return [
      ...pattern.chord.map(semitones =>
        createTone(semitones, {
          startStep: 0,
          stepCount: CHORD_STEP_COUNT,
          gain: CHORD_NOTE_GAIN,
        }),
      ),
      ...pattern.semitones.map((semitones, index) =>
        createTone(semitones, {
          startStep: CHORD_STEP_COUNT + index,
          stepCount: index === lastIndex ? LAST_NOTE_STEP_COUNT : 1,
          gain: 1,
        }),
      ),
    ];
  });

/**
 * Describes the step at `stepIndex` from the start. During the chord, `noteIndex` is null and
 * `targetNote` is the note to come.
 */
export const describeWarmUpStep = (
  {pattern: {semitones}, rootNotes, stepsPerRound},
  stepIndex,
) => {
  const roundIndex = Math.min(
    Math.floor(stepIndex / stepsPerRound),
    rootNotes.length - 1,
  );
  const patternStep = (stepIndex % stepsPerRound) - CHORD_STEP_COUNT;
  const noteIndex =
    patternStep < 0 ? null : Math.min(patternStep, semitones.length - 1);
  return {
    roundIndex,
    noteIndex,
    targetNote: rootNotes[roundIndex] + semitones[noteIndex ?? 0],
  };
};

/** Returns 'inTune', 'flat' or 'sharp' for a result of describePitch. */
export const comparePitch = ({midiNote, cents}, targetNote) => {
  const offsetCents = (midiNote - targetNote) * 100 + cents;
  if (Math.abs(offsetCents) <= TOLERANCE_CENTS) {
    return 'inTune';
  }
  return offsetCents < 0 ? 'flat' : 'sharp';
};
