import {concatSignals} from '../../dev/samples';
import {convertDbToGain, measurePeak} from '../support/measurements';
import {
  SAMPLE_RATES_HZ,
  createNoise,
  createSilence,
  createSine,
} from '../support/signals';
import {findTimeConstantIndex, getRelativeError} from './support/analysis';
import {
  METER_INTERVAL_SEC,
  measureSineGainDb,
  recordMeter,
  renderEffect,
} from './support/renderEffect';

const BASE_PARAMS = {frequency: 400, range: 2, resonance: 0, mix: 100};

/** Measures the sweep, in octaves, from the change between one second of `before` and `after`. */
const measureTimeConstantMs = async (params, before, after) => {
  const sweepHz = await recordMeter(
    'envelopeFilter',
    params,
    concatSignals(before, after),
    'sweepHz',
  );
  const response = sweepHz
    .slice(Math.floor(1 / METER_INTERVAL_SEC) - 1)
    .map(Math.log2);
  return 1000 * METER_INTERVAL_SEC * findTimeConstantIndex(response);
};

describe.each(SAMPLE_RATES_HZ)('at %i Hz', sampleRateHz => {
  test.each([
    {sensitivity: 50, levelDb: -40, cutoffHz: 400},
    {sensitivity: 50, levelDb: -21, cutoffHz: 800},
    {sensitivity: 50, levelDb: -6, cutoffHz: 1600},
    {sensitivity: 100, levelDb: -45, cutoffHz: 800},
    {sensitivity: 100, levelDb: -6, cutoffHz: 1600},
  ])(
    '$levelDb dBFS at a Sensitivity of $sensitivity puts the cutoff at $cutoffHz Hz',
    async ({sensitivity, levelDb, cutoffHz}) => {
      const sineOptions = {
        frequencyHz: cutoffHz,
        amplitude: convertDbToGain(levelDb),
        sampleRateHz,
      };
      expect(
        await measureSineGainDb(
          'envelopeFilter',
          {...BASE_PARAMS, sensitivity},
          sineOptions,
        ),
      ).toBeCloseTo(-3, 1);
    },
  );

  test('the fastest, widest sweep is stable at full resonance', async () => {
    const params = {
      frequency: 500,
      range: 5,
      sensitivity: 100,
      resonance: 100,
      attack: 1,
      release: 20,
      mix: 100,
    };
    const bursts = createNoise({amplitude: 0.05, seconds: 3}).map(
      (sample, frame) => (frame % 2400 < 240 ? sample : sample / 100),
    );
    const {left} = await renderEffect('envelopeFilter', params, bursts, {
      sampleRateHz,
    });
    expect(measurePeak(left)).toBeLessThan(0.25);
  });
});

test('full Resonance adds 15 dB at the cutoff', async () => {
  const params = {...BASE_PARAMS, range: 0, resonance: 100};
  expect(
    await measureSineGainDb('envelopeFilter', params, {
      frequencyHz: 400,
      amplitude: 0.05,
    }),
  ).toBeCloseTo(15, 0);
});

test.each([40, 100])('the filter opens in an Attack of %i ms', async attack => {
  expect(
    getRelativeError(
      await measureTimeConstantMs({attack}, createSilence(), createSine()),
      attack,
    ),
  ).toBeLessThan(0.2);
});

test.each([40, 200])(
  'the filter closes in a Release of %i ms',
  async release => {
    expect(
      getRelativeError(
        await measureTimeConstantMs({release}, createSine(), createSilence()),
        release,
      ),
    ).toBeLessThan(0.2);
  },
);
