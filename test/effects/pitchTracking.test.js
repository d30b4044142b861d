import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {synthesizeVowel} from '../../dev/singer';
import {measureMaxDifference} from '../support/measurements';
import {
  SAMPLE_RATES_HZ,
  createSignal,
  createSine,
  sliceSeconds,
} from '../support/signals';
import {renderEffect} from './support/renderEffect';
import {measureWorstErrorCents, transposeHz} from './support/voice';

const {PI, sin} = Math;
const PITCHES_HZ = [65, 82, 117, 170, 254, 391, 560, 790, 1100];
const DURATION_SEC = 0.4;
// An octave error would leave this interval's fundamental missing or misplaced.
const INTERVAL = -5;

const measureShiftErrorCents = async (input, pitchHz, options) => {
  const {left} = await renderEffect(
    'morph',
    {formant: 0, pitch: INTERVAL},
    input,
    options,
  );
  return measureWorstErrorCents(left, transposeHz(pitchHz, INTERVAL), options);
};

const createHarmonics = (pitchHz, harmonics, amplitude) =>
  createSignal(
    time =>
      sumBy(
        harmonics,
        harmonic =>
          (amplitude / harmonic) * sin(2 * PI * harmonic * pitchHz * time),
      ),
    {seconds: DURATION_SEC},
  );

describe.each(PITCHES_HZ)('at %d Hz', pitchHz => {
  test.each(SAMPLE_RATES_HZ)(
    'tracks a vowel sampled at %d Hz',
    async sampleRateHz => {
      const input = synthesizeVowel({
        pitchHz,
        sampleRateHz,
        durationSec: DURATION_SEC,
      });
      expect(
        await measureShiftErrorCents(input, pitchHz, {sampleRateHz}),
      ).toBeLessThan(10);
    },
  );

  test('tracks a vowel that peaks at -50 dBFS', async () => {
    const input = synthesizeVowel({
      pitchHz,
      vowel: 'e',
      peakDb: -50,
      durationSec: DURATION_SEC,
    });
    expect(await measureShiftErrorCents(input, pitchHz)).toBeLessThan(10);
  });

  test('tracks a tone with no fundamental', async () => {
    const input = createHarmonics(pitchHz, range(2, 8), 0.3);
    expect(await measureShiftErrorCents(input, pitchHz)).toBeLessThan(10);
  });

  test('tracks a sine', async () => {
    const input = createSine({frequencyHz: pitchHz, seconds: DURATION_SEC});
    expect(await measureShiftErrorCents(input, pitchHz)).toBeLessThan(10);
  });
});

test.each([8000, 22050, 96000, 192000])(
  'tracks a vowel sampled at %d Hz',
  async sampleRateHz => {
    const input = synthesizeVowel({
      pitchHz: 200,
      sampleRateHz,
      durationSec: DURATION_SEC,
    });
    expect(
      await measureShiftErrorCents(input, 200, {sampleRateHz}),
    ).toBeLessThan(10);
  },
);

test.each([
  ['mains hum', 60],
  ['a backing instrument', 147],
])('follows the voice over %s 20 dB down', async (_, backgroundHz) => {
  const background = createHarmonics(backgroundHz, [1, 2, 3], 0.018);
  const input = synthesizeVowel({pitchHz: 233, durationSec: DURATION_SEC}).map(
    (sample, frame) => sample + background[frame],
  );
  expect(await measureShiftErrorCents(input, 233)).toBeLessThan(10);
});

test.each([50, 60])(
  'does not take steady %d Hz hum for a note',
  async humHz => {
    const input = createHarmonics(humHz, [1, 2, 3], 0.02);
    const {left} = await renderEffect('morph', {pitch: INTERVAL}, input);
    expect(
      measureMaxDifference(sliceSeconds(left, 0.1), sliceSeconds(input, 0.1)),
    ).toBeLessThan(1e-6);
  },
);
