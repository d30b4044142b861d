import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {synthesizeSinger, synthesizeVowel} from '../../dev/singer';
import {
  measureMaxDifference,
  measureRmsDb,
  measureToneDb,
} from '../support/measurements';
import {renderChain} from '../support/renderChain';
import {SAMPLE_RATES_HZ, sliceSeconds} from '../support/signals';
import {transposeHz} from './support/voice';

const A3_HZ = 220;
const FLAT_VOWEL = synthesizeVowel({pitchHz: 216, durationSec: 1.5});

const SLOTS = {
  pitchFix: {effectType: 'pitchFix', params: {speed: 0}},
  morph: {effectType: 'morph', params: {formant: -3}},
  choir: {
    effectType: 'choir',
    params: {voices: 2, interval1: 4, interval2: -5, humanize: 0, mix: 60},
  },
  reverb: {effectType: 'reverb'},
};

const renderEffects = (input, effectTypes, options) =>
  renderChain(
    input,
    effectTypes.map(effectType => SLOTS[effectType]),
    options,
  );

/** Returns the share of a held sound's power that lies on the harmonics of `pitchHz`. */
const measureHarmonicShare = (samples, pitchHz) => {
  const held = sliceSeconds(samples, 0.8, 1.3);
  const power = sumBy(
    range(1, 9),
    harmonic => 10 ** (measureToneDb(held, harmonic * pitchHz) / 10) / 2,
  );
  return power / 10 ** (measureRmsDb(held) / 10);
};

const getSide = ({left, right}) =>
  left.map((sample, frame) => sample - right[frame]);

test.each([
  ['pitchFix', 'morph', 'choir'],
  ['pitchFix', 'choir', 'morph'],
  ['morph', 'pitchFix', 'choir'],
  ['morph', 'choir', 'pitchFix'],
  ['choir', 'pitchFix', 'morph'],
  ['choir', 'morph', 'pitchFix'],
])(
  '%s, %s and %s turn a flat note into a chord in tune',
  async (...effectTypes) => {
    const {left} = await renderEffects(FLAT_VOWEL, effectTypes);
    const shares = [0, 4, -5].map(semitones =>
      measureHarmonicShare(left, transposeHz(A3_HZ, semitones)),
    );
    expect(Math.min(...shares)).toBeGreaterThan(0.1);
    expect(sumBy(shares)).toBeGreaterThan(0.9);
  },
);

test('Pitch Fix tunes the side of a stereo input too', async () => {
  const output = await renderEffects(FLAT_VOWEL, ['reverb', 'pitchFix']);
  expect(measureHarmonicShare(getSide(output), A3_HZ)).toBeGreaterThan(0.5);
});

test.each(['pitchFix', 'morph'])(
  '%s keeps the width of a stereo input',
  async effectType => {
    const before = await renderEffects(FLAT_VOWEL, ['reverb']);
    const after = await renderEffects(FLAT_VOWEL, ['reverb', effectType]);
    expect(
      Math.abs(measureRmsDb(getSide(after)) - measureRmsDb(getSide(before))),
    ).toBeLessThan(3);
  },
);

describe.each(SAMPLE_RATES_HZ)('at %d Hz', sampleRateHz => {
  const phrase = synthesizeSinger({voiceType: 'tenor', sampleRateHz}).subarray(
    0,
    2 * sampleRateHz,
  );
  const renderInBlocks = async blockFrames =>
    (
      await renderEffects(phrase, ['reverb', 'pitchFix', 'morph', 'choir'], {
        sampleRateHz,
        blockFrames,
      })
    ).right;

  test.each([1, 37, 4096])(
    'a stereo chain of all three is the same in blocks of %d frames',
    async blockFrames => {
      expect(
        measureMaxDifference(
          await renderInBlocks(blockFrames),
          await renderInBlocks(64),
        ),
      ).toBe(0);
    },
  );
});
